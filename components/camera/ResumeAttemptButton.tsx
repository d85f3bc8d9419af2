import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Capsule } from '@/components/capsule/Capsule';
import { AttemptImage } from '@/components/capture/AttemptImage';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { rarityColors } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { useAttempt } from '@/hooks/useAttempt';
import { useStrings } from '@/hooks/useStrings';
import { cameraStrings } from '@/lib/i18n/strings/camera';

export function ResumeAttemptButton() {
  const strings = useStrings(cameraStrings);
  const attempt = useAttempt();
  if (attempt === null) return null;

  return (
    <Touchable onPress={() => router.navigate('/capture')} style={styles.button}>
      <Capsule size={52} gradient={rarityColors[attempt.selectedCandidate.rarity].capsule}>
        <AttemptImage attempt={attempt} size={30} />
      </Capsule>
      <AppText variant="label" color="white" isCompact>
        {strings.resume}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', gap: spacing.xs },
});
