import { StyleSheet, View, type ViewProps } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { colors, shadows } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';

type Props = ViewProps & { onPress?: () => void };

export function Card({ onPress, style, ...viewProps }: Props) {
  if (onPress) return <Touchable onPress={() => onPress()} style={[styles.card, style]} {...viewProps} />;
  return <View style={[styles.card, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
});
