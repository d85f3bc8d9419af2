import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useServices } from '@/hooks/useServices';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/lib/i18n/strings/common';
import { settingsStrings } from '@/lib/i18n/strings/settings';
import { logError } from '@/lib/utilities/logError';

type Props = { isBlocked: boolean; onRequest: () => void };

export function LocationPermissionNotice({ isBlocked, onRequest }: Props) {
  const strings = useStrings(settingsStrings);
  const common = useStrings(commonStrings);
  const { system } = useServices();
  const message = isBlocked ? strings.locationBlocked : strings.locationRequestable;
  useAnnouncement(message);

  return (
    <View style={styles.notice}>
      <AppText role="alert" variant="captionStrong" color="primaryDark">
        {message}
      </AppText>
      {isBlocked ? (
        <Button label={common.openSettings} onPress={() => void system.openSettings().catch(logError)} />
      ) : (
        <Button label={strings.allowLocation} onPress={onRequest} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.primaryTint,
  },
});
