import { router } from 'expo-router';

// router.navigate does nothing when the route is already on top, so repeated taps open one screen.

export function openCamera(): void {
  router.navigate('/camera');
}

export function openEntry(labelId: number, captureId?: string): void {
  router.navigate({ pathname: '/entry/[labelId]', params: captureId ? { labelId, captureId } : { labelId } });
}

/** A screen opened from a link has nothing beneath it, and returns to Home. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
