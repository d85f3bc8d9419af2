import { waitForDuration } from '@/lib/utilities/timers';

const DIALOG_FADE_MS = 400;

/**
 * Call between opening a dialog and starting its work. While a Modal fades in, iOS can neither dismiss it nor
 * present a share sheet over it, and a synchronous commit would keep it from being drawn.
 */
export function waitForDialog(): Promise<void> {
  return waitForDuration(DIALOG_FADE_MS);
}
