import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Illustration } from '@/components/ui/Illustration';
import { colors } from '@/constants/colors';
import type { IllustrationName } from '@/constants/illustrationNames';
import { PAGE_MARGIN, radii, spacing } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';

type Props = {
  title: string;
  description?: string;
  illustration?: IllustrationName;
  /**
   * Android's back button. Leave it out while the dialog cannot be closed.
   * A tap on the backdrop does nothing, so it cannot discard typed text.
   */
  onRequestClose?: () => void;
  children: ReactNode;
};

/** A centred dialog, open while mounted. It stays above the keyboard. */
export function Dialog({ title, description, illustration, onRequestClose, children }: Props) {
  const insets = useSafeAreaInsets();
  const insetStyle = { paddingTop: insets.top + spacing.sm, paddingBottom: insets.bottom + spacing.sm };
  // The content of an open dialog can change, which a screen reader does not notice by itself.
  useAnnouncement(title);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={() => onRequestClose?.()}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.scrollContent, insetStyle]}
        >
          <View style={styles.dialog}>
            <View style={styles.header}>
              {illustration && <Illustration name={illustration} size={64} />}
              <AppText role="heading" variant="heading" align="center">
                {title}
              </AppText>
              {description !== undefined && (
                <AppText color="textSecondary" align="center">
                  {description}
                </AppText>
              )}
            </View>
            {children}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  scrollContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: PAGE_MARGIN,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    gap: spacing.md,
    padding: PAGE_MARGIN,
    paddingTop: spacing.xl,
    borderRadius: radii.panel,
    backgroundColor: colors.surface,
  },
  header: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xs },
});
