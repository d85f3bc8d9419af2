import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Illustration } from '@/components/ui/Illustration';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { useLanguage, useStrings } from '@/hooks/useStrings';
import type { AchievementWithState } from '@/lib/achievements/achievementStates';
import { getLocalDate } from '@/lib/dates/timestamps';
import { joinLabelParts } from '@/lib/i18n/entryNames';
import { formatCount } from '@/lib/i18n/formatCount';
import { statsStrings } from '@/lib/i18n/strings/stats';

const ILLUSTRATION_SIZE = 44;

type Props = { achievement: AchievementWithState };

export function AchievementRow({ achievement }: Props) {
  const strings = useStrings(statsStrings);
  const title = achievement.title[useLanguage()];
  const { illustration, progress, target, unlockedAt } = achievement;
  const isLocked = unlockedAt === null;
  const progressText = `${formatCount(progress)}/${formatCount(target)}`;
  const statusText = isLocked ? strings.locked : strings.unlockedOn(getLocalDate(unlockedAt));

  return (
    <Card accessible aria-label={joinLabelParts(title, progressText, statusText)} style={styles.row}>
      <View>
        <Illustration name={illustration} size={ILLUSTRATION_SIZE} />
        {isLocked && (
          <View style={styles.lockedOverlay}>
            <Illustration name={illustration} size={ILLUSTRATION_SIZE} tintColor={colors.muted} />
          </View>
        )}
      </View>
      <View style={styles.content}>
        <View style={styles.titleRow}>
          <AppText variant="bodyBold" style={styles.title}>
            {title}
          </AppText>
          <View style={styles.progress}>
            <Icon
              name={isLocked ? 'lock-closed' : 'checkmark-circle'}
              size={14}
              color={isLocked ? 'textSecondary' : 'success'}
            />
            <AppText variant="captionBold" color="textSecondary">
              {progressText}
            </AppText>
          </View>
        </View>
        {isLocked ? (
          <ProgressBar progress={progress / target} />
        ) : (
          <AppText variant="caption" color="success" isCompact>
            {statusText}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  // A translucent tinted copy desaturates the illustration, because iOS has no grayscale filter.
  lockedOverlay: { position: 'absolute', opacity: 0.85 },
  content: { flex: 1, gap: spacing.xs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
