import { useEffect, useRef } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { colors } from '@/constants/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/constants/layout';
import { COMPACT_FONT_SCALE, textStyles } from '@/constants/typography';
import { useStrings } from '@/hooks/useStrings';
import { collectionStrings } from '@/lib/i18n/strings/collection';

type Props = { isEmpty: boolean; onChangeText: (text: string) => void };

/** Uncontrolled, because a controlled value breaks Hangul composition. Setting `isEmpty` clears it. */
export function SearchField({ isEmpty, onChangeText }: Props) {
  const strings = useStrings(collectionStrings);
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    if (isEmpty) inputRef.current?.clear();
  }, [isEmpty]);

  return (
    <Card style={styles.field}>
      <Icon name="search" size={18} color="textSecondary" />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={strings.search}
        placeholder={strings.search}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.primaryLight}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={onChangeText}
        style={styles.input}
      />
      {!isEmpty && (
        <IconButton
          icon="close-circle"
          variant="plain"
          label={strings.clearSearch}
          onPress={() => onChangeText('')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 0,
    paddingLeft: spacing.md,
    borderRadius: radii.md,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
    color: colors.text,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
  },
});
