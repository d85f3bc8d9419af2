import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ErrorText } from '@/components/ui/ErrorText';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { fontFamilies, MAX_FONT_SCALE } from '@/constants/typography';

// maxLength and a controlled value both break Hangul composition, so callers validate on submit.
type Props = Omit<TextInputProps, 'maxLength' | 'value' | 'style'> & { label: string; error?: string | null };

export function TextField({ label, error = null, ...inputProps }: Props) {
  return (
    <View style={styles.field}>
      <AppText variant="captionStrong" color="textSecondary" aria-hidden>
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.primaryLight}
        style={[styles.input, error !== null && styles.invalidInput]}
        {...inputProps}
      />
      <ErrorText message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  input: {
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
    backgroundColor: colors.page,
    color: colors.text,
    fontFamily: fontFamilies.semiBold,
    fontSize: 17,
  },
  invalidInput: { borderColor: colors.danger },
});
