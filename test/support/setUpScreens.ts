import 'expo-router/testing-library';

import { configure } from '@testing-library/react-native';

// The router's testing library mocks Reanimated, and that mock finishes every animation at once.
jest.dontMock('react-native-reanimated');

// The real sheet waits for layout events before it opens or closes. This is the library's own mock.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/mock'));

// Jest has no layout. FlashList 2.0.2's own jestSetup does the same, but also mocks an export that is missing.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const listLayout = { x: 0, y: 0, width: 390, height: 1600 };
  return {
    ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => listLayout,
    measureFirstChildLayout: () => listLayout,
    measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
  };
});

// Screen tests run on fake timers, so this is simulated time. It outlasts the capture animation.
configure({ asyncUtilTimeout: 10_000 });
