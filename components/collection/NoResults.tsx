import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Illustration } from '@/components/ui/Illustration';
import { spacing } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useStrings } from '@/hooks/useStrings';
import { collectionStrings } from '@/lib/i18n/strings/collection';

type Props = { onShowAll: () => void };

/** Compact and top-aligned, unlike MessagePanel, because the keyboard is usually open. */
export function NoResults({ onShowAll }: Props) {
  const strings = useStrings(collectionStrings);
  useAnnouncement(strings.noResultsTitle);

  return (
    <View style={styles.panel}>
      <Illustration name="magnifyingGlass" size={72} />
      <AppText role="heading" variant="subtitle" align="center">
        {strings.noResultsTitle}
      </AppText>
      <AppText color="textSecondary" align="center">
        {strings.noResultsDescription}
      </AppText>
      <Button label={strings.showAll} onPress={onShowAll} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.sm },
  button: { minWidth: 180, marginTop: spacing.md },
});
