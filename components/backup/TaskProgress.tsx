import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { spacing } from '@/constants/layout';
import { useStrings } from '@/hooks/useStrings';
import type { TaskControls } from '@/hooks/useTask';
import { formatPercent } from '@/lib/i18n/formatCount';
import { commonStrings } from '@/lib/i18n/strings/common';

type Props = { label: string; task: TaskControls };

export function TaskProgress({ label, task }: Props) {
  const strings = useStrings(commonStrings);
  const percent = formatPercent(task.progress);

  return (
    <>
      <View accessible role="progressbar" aria-label={label} aria-valuetext={percent} style={styles.progress}>
        <AppText variant="title" color="primaryDark" align="center">
          {percent}
        </AppText>
        <ProgressBar progress={task.progress} />
      </View>
      <Button label={strings.cancel} variant="secondary" isBusy={task.isCancelling} onPress={task.cancel} />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm, marginBottom: spacing.sm },
});
