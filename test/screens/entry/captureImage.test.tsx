import { fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import type { PropsWithChildren } from 'react';

import { CaptureImage } from '@/components/entry/CaptureImage';
import { AppServicesContext, ServicesProvider } from '@/hooks/useServices';
import type { ImagePaths } from '@/lib/captures/capture';
import { NO_IMAGE_PATHS } from '@/lib/captures/captureImages';
import { createTestAppServices } from '@/test/support/services';

const PATHS = { imagePath: 'image.jpg', thumbPath: 'thumb.jpg', cutOutPath: 'cut-out.webp' };

async function renderImage(paths: ImagePaths, isLarge = false) {
  const services = await createTestAppServices();

  function Wrapper({ children }: PropsWithChildren) {
    return (
      <ServicesProvider services={services}>
        <AppServicesContext value={services}>{children}</AppServicesContext>
      </ServicesProvider>
    );
  }

  render(<CaptureImage paths={paths} isLarge={isLarge} />, { wrapper: Wrapper });
  return services;
}

// The image is decorative, so it has no role or label to query by.
function getImage() {
  return screen.UNSAFE_getByType(Image);
}

it.each([
  { paths: PATHS, isLarge: false, expectedFileName: 'cut-out.webp' },
  { paths: { ...PATHS, cutOutPath: null }, isLarge: false, expectedFileName: 'thumb.jpg' },
  { paths: { ...PATHS, cutOutPath: null }, isLarge: true, expectedFileName: 'image.jpg' },
])(
  'loads $expectedFileName when cutOutPath is $paths.cutOutPath and isLarge is $isLarge',
  async ({ paths, isLarge, expectedFileName }) => {
    const { imageStore } = await renderImage(paths, isLarge);

    expect(getImage().props.source).toEqual({ uri: imageStore.getUri(expectedFileName) });
  },
);

it('shows the placeholder for a capture without image paths', async () => {
  await renderImage(NO_IMAGE_PATHS);

  expect(await screen.findByRole('img', { name: 'No photo' })).toBeOnTheScreen();
});

it('shows the placeholder when the file fails to load', async () => {
  await renderImage(PATHS);

  fireEvent(getImage(), 'error');

  expect(await screen.findByRole('img', { name: 'No photo' })).toBeOnTheScreen();
});

it('loads the next file when a failed cell is recycled', async () => {
  const { imageStore } = await renderImage(PATHS);
  fireEvent(getImage(), 'error');
  await screen.findByRole('img', { name: 'No photo' });

  screen.rerender(<CaptureImage paths={{ ...PATHS, cutOutPath: 'next.webp' }} />);

  expect(getImage().props.source).toEqual({ uri: imageStore.getUri('next.webp') });
});
