import { StyleSheet } from 'react-native';

import { CaptureImage } from '@/components/entry/CaptureImage';
import { openEntry } from '@/components/navigation/routes';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useQuery } from '@/hooks/useQuery';
import { useLanguage, useStrings } from '@/hooks/useStrings';
import { getLatestCapture } from '@/lib/history/historyQueries';
import { formatAccessibleName } from '@/lib/i18n/entryNames';
import { cameraStrings } from '@/lib/i18n/strings/camera';

type Props = { isDisabled: boolean };

export function LatestCaptureButton({ isDisabled }: Props) {
  const language = useLanguage();
  const strings = useStrings(cameraStrings);
  const capture = useQuery(getLatestCapture);
  if (capture === null) return null;

  return (
    <Touchable
      aria-label={strings.latestCapture(formatAccessibleName(capture, language))}
      disabled={isDisabled}
      onPress={() => openEntry(capture.labelId, capture.id)}
      style={styles.button}
    >
      <CaptureImage paths={capture} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 54,
    height: 54,
    padding: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.onDarkSurface,
  },
});
