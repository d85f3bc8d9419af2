import { ActivityIndicator, Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { type ColorName, colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';

const BUTTON_DEPTH = 4;
const HEIGHTS = { regular: 52, large: 60 };

const VARIANTS = {
  primary: { face: 'primary', depth: 'primaryDark', content: 'white' },
  secondary: { face: 'primaryTint', depth: 'primaryTintDark', content: 'primaryDark' },
  danger: { face: 'danger', depth: 'dangerDark', content: 'white' },
  onDark: { face: 'onDarkSurface', depth: 'transparent', content: 'white' },
} satisfies Record<string, Record<'face' | 'depth' | 'content', ColorName>>;

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof HEIGHTS;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isDisabled,
  isBusy,
  style,
}: Props) {
  const { face, depth, content } = VARIANTS[variant];

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      needsOffscreenAlphaCompositing={isDisabled}
      style={[styles.container, isDisabled && styles.disabled, style]}
    >
      {({ pressed }) => (
        <>
          <View style={[styles.depth, { backgroundColor: colors[depth] }]} />
          <View
            style={[
              styles.face,
              { backgroundColor: colors[face], minHeight: HEIGHTS[size] },
              pressed && styles.pressed,
            ]}
          >
            {isBusy ? (
              <ActivityIndicator color={colors[content]} />
            ) : (
              icon && <Icon name={icon} color={content} />
            )}
            <AppText
              variant={size === 'large' ? 'heading' : 'section'}
              color={content}
              align="center"
              isCompact
              style={styles.label}
            >
              {label}
            </AppText>
          </View>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: BUTTON_DEPTH },
  disabled: { opacity: 0.45 },
  depth: { ...StyleSheet.absoluteFill, top: BUTTON_DEPTH, borderRadius: radii.button },
  face: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  pressed: { transform: [{ translateY: BUTTON_DEPTH }] },
  label: { flexShrink: 1 },
});
