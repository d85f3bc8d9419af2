import { StyleSheet, View } from 'react-native';

import { ErrorText } from '@/components/ui/ErrorText';
import { IconRow } from '@/components/ui/IconRow';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useStrings } from '@/hooks/useStrings';
import { backupStrings } from '@/lib/i18n/strings/backup';

type Props = { missingImageCount: number; hasShareFailed: boolean };

export function CreatedBackupDetails({ missingImageCount, hasShareFailed }: Props) {
  const strings = useStrings(backupStrings);

  return (
    <>
      <View style={styles.notices}>
        <IconRow
          icon="location"
          title={strings.locationNotice}
          description={strings.locationNoticeDescription}
        />
        {missingImageCount > 0 && (
          <IconRow
            icon="image"
            title={strings.missingImages(missingImageCount)}
            description={strings.missingImagesDescription}
            isDestructive
          />
        )}
      </View>
      <ErrorText message={hasShareFailed ? strings.shareFailed : null} align="center" />
    </>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.md, padding: spacing.md, borderRadius: radii.md, backgroundColor: colors.page },
});
