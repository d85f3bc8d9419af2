import { StyleSheet, View } from 'react-native';

import { openCamera } from '@/components/navigation/routes';
import { RarityBadge } from '@/components/rarity/RarityBadge';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import { Illustration } from '@/components/ui/Illustration';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useLanguage, useStrings } from '@/hooks/useStrings';
import { getLabelNames, getSecondaryName } from '@/lib/i18n/entryNames';
import { commonStrings } from '@/lib/i18n/strings/common';
import { getLabel } from '@/lib/labels/labels';
import type { LabelSetSlot } from '@/lib/labelSets/labelSets';

type Props = { slot: LabelSetSlot; onClose: () => void };

export function SlotHintSheet({ slot, onClose }: Props) {
  const language = useLanguage();
  const common = useStrings(commonStrings);
  const names = getLabelNames(slot.labelId);

  function startExploring() {
    onClose();
    openCamera();
  }

  return (
    <ChoiceSheet
      title={names.nameKo}
      description={getSecondaryName(names, language) ?? undefined}
      closeLabel={common.close}
      onClose={onClose}
    >
      <View style={styles.hint}>
        <Illustration name="magnifyingGlass" size={48} />
        <View style={styles.text}>
          <RarityBadge rarity={getLabel(slot.labelId).rarity} />
          <AppText variant="bodyStrong">{slot.hint[language]}</AppText>
        </View>
      </View>
      <Button label={common.explore} icon="camera" onPress={startExploring} />
    </ChoiceSheet>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.page,
  },
  text: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
});
