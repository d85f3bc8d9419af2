import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CAMERA_BUTTON_OVERHANG, PAGE_MARGIN, spacing, TAB_BAR_HEIGHT } from '@/constants/layout';

/** Padding for a page's scroll content: the page margins, and room for the tab bar or the home indicator. */
export function usePageContentStyle() {
  const insets = useSafeAreaInsets();
  const isInsideTabs = use(BottomTabBarHeightContext) !== undefined;
  const tabBarHeight = isInsideTabs ? TAB_BAR_HEIGHT + CAMERA_BUTTON_OVERHANG : 0;

  return { paddingHorizontal: PAGE_MARGIN, paddingBottom: insets.bottom + tabBarHeight + spacing.lg };
}
