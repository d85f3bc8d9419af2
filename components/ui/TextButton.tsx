import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import type { ColorName } from '@/constants/colors';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import type { TextVariant } from '@/constants/typography';

type Props = {
  label: string;
  onPress: () => void;
  color?: ColorName;
  variant?: TextVariant;
  isUnderlined?: boolean;
};

export function TextButton({
  label,
  onPress,
  color = 'primaryDark',
  variant = 'bodyStrong',
  isUnderlined,
}: Props) {
  return (
    <Touchable onPress={() => onPress()} style={styles.button}>
      <AppText variant={variant} color={color} align="center" style={isUnderlined && styles.underlined}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  underlined: { textDecorationLine: 'underline' },
});
