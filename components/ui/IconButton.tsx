import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { type ColorName, colors } from '@/constants/colors';
import { MIN_TOUCH_SIZE, radii } from '@/constants/layout';

const VARIANTS = {
  light: { background: 'surfaceTranslucent', content: 'primaryDark' },
  filled: { background: 'primary', content: 'white' },
  plain: { background: 'transparent', content: 'textSecondary' },
  onDark: { background: 'onDarkSurface', content: 'white' },
} satisfies Record<string, Record<'background' | 'content', ColorName>>;

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
};

export function IconButton({ icon, label, onPress, variant = 'light' }: Props) {
  const { background, content } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={22} color={content} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
