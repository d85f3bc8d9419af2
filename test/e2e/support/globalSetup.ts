import { startPreviewServer } from '@/scripts/support/previewServer';

/** Workers inherit PREVIEW_URL. Playwright calls the returned function after the last test. */
export default async function setUpPreview(): Promise<() => void> {
  const server = await startPreviewServer();
  process.env.PREVIEW_URL = server.url;
  return server.close;
}
