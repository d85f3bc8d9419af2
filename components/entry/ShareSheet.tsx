import { useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ShareCard } from '@/components/entry/ShareCard';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import { ErrorText } from '@/components/ui/ErrorText';
import { radii, spacing } from '@/constants/layout';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useServices } from '@/hooks/useServices';
import { useStrings } from '@/hooks/useStrings';
import type { CollectionEntry } from '@/lib/collection/entryQueries';
import { shareEntryCard } from '@/lib/collection/shareEntryCard';
import { entryStrings } from '@/lib/i18n/strings/entry';

/** Leaves room for the Share button without scrolling. */
const CARD_WIDTH_PER_WINDOW_HEIGHT = 0.35;

type Props = { entry: CollectionEntry; onClose: () => void };

/** Not a Dialog: iOS dismisses the system share sheet together with the Modal that presented it. */
export function ShareSheet({ entry, onClose }: Props) {
  const services = useServices();
  const strings = useStrings(entryStrings);
  const { height } = useWindowDimensions();
  const cardRef = useRef<View>(null);
  const [error, setError] = useState<string | null>(null);

  const share = useExclusiveAction(async () => {
    setError(null);
    const { status } = await shareEntryCard(services, cardRef);
    if (status === 'shared') onClose();
    else setError(strings.shareErrors[status]);
  });

  return (
    <ChoiceSheet title={strings.shareTitle} onClose={onClose}>
      <View style={[styles.preview, { width: height * CARD_WIDTH_PER_WINDOW_HEIGHT }]}>
        <ShareCard ref={cardRef} entry={entry} />
      </View>
      <ErrorText message={error} align="center" />
      <Button label={strings.share} icon="share-outline" isBusy={share.isPending} onPress={share.run} />
      <AppText variant="caption" color="textSecondary" align="center">
        {strings.shareDescription}
      </AppText>
    </ChoiceSheet>
  );
}

const styles = StyleSheet.create({
  preview: {
    minWidth: 212,
    maxWidth: '100%',
    alignSelf: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.panel,
    overflow: 'hidden',
  },
});
