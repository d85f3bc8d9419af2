import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/constants/layout';
import { usePageContentStyle } from '@/hooks/usePageContentStyle';

type Props = {
  picture: ReactNode;
  title: string;
  description: string;
  isOnDark?: boolean;
  /** The actions that lead out of this state. */
  children?: ReactNode;
};

/** An empty, blocked or error state that fills the rest of the screen, and scrolls when it does not fit. */
export function MessagePanel({ picture, title, description, isOnDark, children }: Props) {
  const contentStyle = usePageContentStyle();

  return (
    <ScrollView contentContainerStyle={[styles.content, contentStyle]} keyboardShouldPersistTaps="handled">
      {picture && <View style={styles.picture}>{picture}</View>}
      <AppText role="heading" variant="title" color={isOnDark ? 'white' : 'text'} align="center">
        {title}
      </AppText>
      <AppText
        color={isOnDark ? 'onDarkSecondary' : 'textSecondary'}
        align="center"
        style={styles.description}
      >
        {description}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingTop: spacing.lg },
  picture: { marginBottom: spacing.xl },
  description: { marginTop: spacing.xs, maxWidth: 320 },
  actions: { width: '100%', maxWidth: 300, gap: spacing.md, marginTop: spacing.xl },
});
