import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { createRiseAnimation } from '@/components/ui/animations';
import { AppText } from '@/components/ui/AppText';
import { KeyframeView } from '@/components/ui/KeyframeView';
import { Notice } from '@/components/ui/Notice';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { ShutterFailure } from '@/hooks/useShutter';
import { useStrings } from '@/hooks/useStrings';
import { cameraStrings } from '@/lib/i18n/strings/camera';
import { captureStrings } from '@/lib/i18n/strings/capture';

const REFUSAL_COUNT_FOR_HINT = 2;

export type CameraStatus = 'cameraStarting' | 'modelLoading' | 'ready' | 'recognizing';

type Props = { status: CameraStatus; failure: ShutterFailure | null };

export function CameraStatusMessage({ status, failure }: Props) {
  const strings = useStrings(cameraStrings);
  const { failures } = useStrings(captureStrings);
  useAnnouncement(status === 'recognizing' ? strings.statuses.recognizing : null);

  if (status === 'ready' && failure) {
    const isRefusal = failure.reason === 'unrecognized';
    const needsHint = isRefusal && failure.consecutiveCount >= REFUSAL_COUNT_FOR_HINT;
    return (
      <KeyframeView animation={createRiseAnimation()}>
        <Notice
          icon={isRefusal ? 'help-circle' : 'alert-circle'}
          message={failures[failure.reason]}
          detail={needsHint ? strings.notInBookHint : undefined}
        />
      </KeyframeView>
    );
  }

  return (
    <View style={styles.pill}>
      {status !== 'ready' && <ActivityIndicator aria-hidden color={colors.white} />}
      <AppText variant="captionStrong" color="white" align="center" isCompact style={styles.text}>
        {strings.statuses[status]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.cameraOverlay,
  },
  text: { flexShrink: 1 },
});
