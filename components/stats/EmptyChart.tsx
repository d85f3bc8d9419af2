import { StyleSheet, View } from 'react-native';

import { ExploreButton } from '@/components/navigation/ExploreButton';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Illustration } from '@/components/ui/Illustration';
import { spacing } from '@/constants/layout';
import { useStrings } from '@/hooks/useStrings';
import { statsStrings } from '@/lib/i18n/strings/stats';

export function EmptyChart() {
  const strings = useStrings(statsStrings);

  return (
    <Card style={styles.card}>
      <View style={styles.message}>
        <Illustration name="trophy" size={72} />
        <AppText role="heading" variant="subtitle" align="center">
          {strings.emptyTitle}
        </AppText>
        <AppText color="textSecondary" align="center">
          {strings.emptyDescription}
        </AppText>
      </View>
      <ExploreButton />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  message: { alignItems: 'center', gap: spacing.xs },
});
