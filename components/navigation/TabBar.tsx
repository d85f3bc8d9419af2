import { LinearGradient } from 'expo-linear-gradient';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';

import { openCamera } from '@/components/navigation/routes';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors, gradients, shadows } from '@/constants/colors';
import {
  CAMERA_BUTTON_OVERHANG,
  CAMERA_BUTTON_SIZE,
  radii,
  spacing,
  TAB_BAR_HEIGHT,
} from '@/constants/layout';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/lib/i18n/strings/common';

const TAB_ICONS = { index: 'home', collection: 'albums', history: 'time', stats: 'trophy' } as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const strings = useStrings(commonStrings);

  function selectTab(routeName: keyof typeof TAB_ICONS) {
    // A list scrolls to its top when its own tab is pressed again.
    const target = state.routes.find(({ name }) => name === routeName)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  function renderTab(routeName: keyof typeof TAB_ICONS) {
    const isSelected = state.routes[state.index]?.name === routeName;
    const color = isSelected ? 'primary' : 'textSecondary';
    const icon = TAB_ICONS[routeName];

    return (
      <Touchable
        role="tab"
        aria-selected={isSelected}
        onPress={() => selectTab(routeName)}
        style={styles.tab}
      >
        <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
        <AppText variant={isSelected ? 'labelBold' : 'label'} color={color} isCompact>
          {strings.tabs[routeName]}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View role="tablist" style={[styles.container, { paddingBottom: insets.bottom }]}>
      <View style={styles.background} />
      {renderTab('index')}
      {renderTab('collection')}
      <Touchable aria-label={strings.camera} onPress={openCamera} style={styles.cameraSlot}>
        <View style={styles.cameraRing}>
          <LinearGradient
            colors={gradients.primary}
            start={{ x: 0, y: 0 }}
            end={{ x: 0.8, y: 0.8 }}
            style={styles.cameraFace}
          >
            <Icon name="camera" size={26} color="white" />
          </LinearGradient>
        </View>
      </Touchable>
      {renderTab('history')}
      {renderTab('stats')}
    </View>
  );
}

const styles = StyleSheet.create({
  // The container includes the camera button's overhang, so the whole button receives touches.
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    pointerEvents: 'box-none',
  },
  background: {
    ...StyleSheet.absoluteFill,
    top: CAMERA_BUTTON_OVERHANG,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.surface,
    boxShadow: shadows.tabBar,
  },
  tab: {
    flex: 1,
    height: TAB_BAR_HEIGHT,
    marginTop: CAMERA_BUTTON_OVERHANG,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
  cameraSlot: { flex: 1, alignItems: 'center' },
  cameraRing: {
    width: CAMERA_BUTTON_SIZE,
    height: CAMERA_BUTTON_SIZE,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  cameraFace: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
