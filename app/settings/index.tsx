import { router } from 'expo-router';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { BackupSummary } from '@/components/backup/BackupSummary';
import { StackHeader } from '@/components/navigation/StackHeader';
import { PrivacySection } from '@/components/settings/PrivacySection';
import { ResetDialog } from '@/components/settings/ResetDialog';
import { SettingsSection } from '@/components/settings/SettingsSection';
import { AppText } from '@/components/ui/AppText';
import { ChoiceItem } from '@/components/ui/ChoiceItem';
import { IconRow } from '@/components/ui/IconRow';
import { Page } from '@/components/ui/Page';
import { TextButton } from '@/components/ui/TextButton';
import { spacing } from '@/constants/layout';
import { usePageContentStyle } from '@/hooks/usePageContentStyle';
import { useServices } from '@/hooks/useServices';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/lib/i18n/strings/common';
import { settingsStrings } from '@/lib/i18n/strings/settings';

export default function SettingsScreen() {
  const strings = useStrings(settingsStrings);
  const common = useStrings(commonStrings);
  const { system } = useServices();
  const contentStyle = usePageContentStyle();
  const [isResetOpen, setIsResetOpen] = useState(false);

  return (
    <Page>
      <StackHeader title={common.settings} />
      <ScrollView contentContainerStyle={contentStyle}>
        <BackupSummary />
        <PrivacySection />
        <SettingsSection title={strings.noticeSection}>
          <IconRow
            icon="sparkles"
            title={strings.accuracyNotice}
            description={strings.accuracyNoticeDescription}
          />
          <IconRow
            icon="phone-portrait"
            title={strings.deviceNotice}
            description={strings.deviceNoticeDescription}
          />
        </SettingsSection>
        <View style={styles.footer}>
          <ChoiceItem
            icon="trash"
            title={strings.resetAll}
            isDestructive
            onPress={() => setIsResetOpen(true)}
          />
          <View style={styles.about}>
            <AppText variant="caption" color="textSecondary">
              {strings.version(system.appVersion)}
            </AppText>
            <TextButton
              label={strings.licenses}
              variant="captionStrong"
              isUnderlined
              onPress={() => router.navigate('/settings/licenses')}
            />
          </View>
        </View>
      </ScrollView>
      {isResetOpen && <ResetDialog onClose={() => setIsResetOpen(false)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.xs, marginTop: spacing.md },
  about: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.md,
  },
});
