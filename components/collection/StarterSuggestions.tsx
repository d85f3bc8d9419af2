import { StyleSheet, View } from 'react-native';

import { EntryName } from '@/components/entry/EntryName';
import { Card } from '@/components/ui/Card';
import { Illustration } from '@/components/ui/Illustration';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/constants/layout';
import { STARTER_TARGETS } from '@/lib/dailyTargets/dailyTargets';
import { getLabelNames } from '@/lib/i18n/entryNames';

export function StarterSuggestions() {
  return (
    <View style={styles.row}>
      {STARTER_TARGETS.map(({ labelId, illustration }) => (
        <Card key={labelId} accessible style={styles.chip}>
          <Illustration name={illustration} size={24} />
          <EntryName names={getLabelNames(labelId)} variant="captionStrong" />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    marginBottom: spacing.sm,
  },
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});
