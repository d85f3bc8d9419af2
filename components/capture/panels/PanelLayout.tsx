import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createRiseAnimation } from '@/components/ui/animations';
import { KeyframeView } from '@/components/ui/KeyframeView';
import { spacing } from '@/constants/layout';

const DETAILS_DELAY_MS = 150;
const ACTIONS_DELAY_MS = 300;

type Props = { details: ReactNode; children: ReactNode };

/** `details` rise in beneath the object, and the actions in `children` at the bottom of the screen. */
export function PanelLayout({ details, children }: Props) {
  return (
    <View style={styles.panel}>
      <KeyframeView animation={createRiseAnimation(DETAILS_DELAY_MS)} style={styles.details}>
        {details}
      </KeyframeView>
      <KeyframeView animation={createRiseAnimation(ACTIONS_DELAY_MS)} style={styles.actions}>
        {children}
      </KeyframeView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.sm },
  details: { alignItems: 'center', gap: spacing.xxs },
  actions: { gap: spacing.sm },
});
