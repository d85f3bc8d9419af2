import { StyleSheet, View } from 'react-native';

import { AchievementRow } from '@/components/stats/AchievementRow';
import { AppText } from '@/components/ui/AppText';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { spacing } from '@/constants/layout';
import { useQuery } from '@/hooks/useQuery';
import { useStrings } from '@/hooks/useStrings';
import { getAchievements } from '@/lib/achievements/achievementStates';
import { statsStrings } from '@/lib/i18n/strings/stats';

export function AchievementList() {
  const strings = useStrings(statsStrings);
  const achievements = useQuery(getAchievements);
  const unlockedCount = achievements.filter(({ unlockedAt }) => unlockedAt !== null).length;

  return (
    <View>
      <SectionHeader
        title={strings.achievements}
        trailing={
          <AppText variant="captionBold" color="primaryDark">
            {unlockedCount} / {achievements.length}
          </AppText>
        }
      />
      <View style={styles.rows}>
        {achievements.map((achievement) => (
          <AchievementRow key={achievement.id} achievement={achievement} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
});
