import { type StyleProp, type TextStyle, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { ColorName } from '@/constants/colors';
import type { TextVariant } from '@/constants/typography';
import { useLanguage } from '@/hooks/useStrings';
import { type EntryNames, getDisplayName } from '@/lib/captures/capture';
import { getSecondaryName } from '@/lib/i18n/entryNames';

type Props = {
  names: EntryNames;
  variant: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  numberOfLines?: number;
  style?: StyleProp<ViewStyle>;
};

/** The display name, above the English name in the English interface. */
export function EntryName({ names, variant, color, style, ...textProps }: Props) {
  const secondaryName = getSecondaryName(names, useLanguage());

  return (
    <View style={style}>
      <AppText variant={variant} color={color} {...textProps}>
        {getDisplayName(names)}
      </AppText>
      {secondaryName !== null && (
        <AppText variant="label" color="textSecondary" {...textProps}>
          {secondaryName}
        </AppText>
      )}
    </View>
  );
}
