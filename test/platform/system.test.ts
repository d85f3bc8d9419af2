import { AppState, BackHandler } from 'react-native';

import { system } from '@/lib/platform/system';

it('notifies a foreground listener only when the app becomes active', () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const listener = jest.fn();
  system.subscribeToForeground(listener);
  const emitState = addEventListener.mock.lastCall?.[1];

  (['inactive', 'background', 'active'] as const).forEach((state) => emitState?.(state));

  expect(listener).toHaveBeenCalledTimes(1);
});

it('keeps an intercepted back press from the navigator', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const listener = jest.fn();
  system.interceptBackButton(listener);
  const pressBackButton = addEventListener.mock.lastCall?.[1];

  expect(pressBackButton?.({ type: 'hardwareBackPress', timeStamp: 0 })).toBe(true);
  expect(listener).toHaveBeenCalledTimes(1);
});
