import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { PAGE_MARGIN, spacing } from '@/constants/layout';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/lib/i18n/strings/common';

type Props = { title: string };

export function TabHeader({ title }: Props) {
  const strings = useStrings(commonStrings);

  return (
    <View style={styles.header}>
      <AppText role="heading" variant="title" color="primaryDark" style={styles.title}>
        {title}
      </AppText>
      <IconButton
        icon="settings-outline"
        label={strings.settings}
        onPress={() => router.navigate('/settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
});
