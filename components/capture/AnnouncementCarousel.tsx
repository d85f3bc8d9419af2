import { useEffect, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { createPopAnimation, createRiseAnimation } from '@/components/ui/animations';
import { AppText } from '@/components/ui/AppText';
import { Illustration } from '@/components/ui/Illustration';
import { KeyframeView } from '@/components/ui/KeyframeView';
import { colors, rarityColors } from '@/constants/colors';
import { LEGENDARY_RARITY } from '@/constants/game';
import { radii, spacing } from '@/constants/layout';
import { ANNOUNCEMENT_DURATION_MS } from '@/constants/motion';
import { useStrings } from '@/hooks/useStrings';
import type { AnnouncementContent } from '@/lib/i18n/describeAnnouncement';
import { announcementStrings } from '@/lib/i18n/strings/announcements';

type Props = { contents: AnnouncementContent[] };

/** Shows one announcement at a time, so any number fits. It advances to the last, and a tap cycles on. */
export function AnnouncementCarousel({ contents }: Props) {
  const strings = useStrings(announcementStrings);
  const [step, setStep] = useState(0);
  const contentCount = contents.length;
  const index = step % contentCount;
  const content = contents[index];

  useEffect(() => {
    if (step >= contentCount - 1) return;
    const timer = setTimeout(() => setStep(step + 1), ANNOUNCEMENT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [step, contentCount]);

  if (!content) return null;
  const hasSeveral = contentCount > 1;

  return (
    <Pressable
      role={hasSeveral ? 'button' : undefined}
      accessibilityHint={hasSeveral ? strings.showNext : undefined}
      onPress={() => setStep(step + 1)}
    >
      <KeyframeView
        key={index}
        animation={createRiseAnimation()}
        style={[styles.card, content.isMilestone && styles.milestone]}
      >
        <KeyframeView animation={createPopAnimation(200)}>
          <Illustration name={content.illustration} size={38} />
        </KeyframeView>
        <View style={styles.text}>
          <AppText
            isCompact
            variant="captionStrong"
            color={content.isMilestone ? 'textSecondary' : 'onDarkSecondary'}
          >
            {content.caption}
          </AppText>
          <AppText isCompact variant="bodyBold" color={content.isMilestone ? 'text' : 'white'}>
            {content.title}
          </AppText>
        </View>
        {hasSeveral && (
          <AppText
            isCompact
            variant="label"
            color={content.isMilestone ? 'textSecondary' : 'onDarkSecondary'}
          >
            {index + 1} / {contentCount}
          </AppText>
        )}
      </KeyframeView>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 2,
    borderColor: colors.transparent,
    backgroundColor: colors.onDarkSurface,
  },
  milestone: {
    borderColor: rarityColors[LEGENDARY_RARITY].glow,
    backgroundColor: rarityColors[LEGENDARY_RARITY].tint,
  },
  text: { flex: 1 },
});
