import { Text, type TextProps, type TextStyle } from 'react-native';

import { type ColorName, colors } from '@/constants/colors';
import {
  COMPACT_FONT_SCALE,
  fontFamilies,
  MAX_FONT_SCALE,
  textStyles,
  type TextVariant,
} from '@/constants/typography';

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Limits the system text size, for text in a control of fixed size. */
  isCompact?: boolean;
};

export function AppText({ variant = 'body', color = 'text', align, isCompact, style, ...textProps }: Props) {
  const textStyle = textStyles[variant];
  const isScaleLimited = isCompact || textStyle.fontFamily === fontFamilies.display;

  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={isScaleLimited ? COMPACT_FONT_SCALE : MAX_FONT_SCALE}
      style={[textStyle, { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
