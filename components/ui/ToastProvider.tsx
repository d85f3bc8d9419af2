import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { colors } from '@/constants/colors';
import { PAGE_MARGIN, radii, spacing } from '@/constants/layout';
import { ToastContext } from '@/hooks/useShowToast';

const TOAST_DURATION_MS = 3000;

type Props = { children: ReactNode };

export function ToastProvider({ children }: Props) {
  const insets = useSafeAreaInsets();
  // An object, so that showing the same message again restarts the timer.
  const [toast, setToast] = useState<{ message: string } | null>(null);

  const showToast = useCallback((message: string) => {
    setToast({ message });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (toast === null) return;
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View style={[styles.container, { top: insets.top + spacing.sm }]}>
          <Animated.View entering={FadeInUp} style={styles.toast}>
            <AppText role="alert" variant="bodyStrong" color="white" align="center">
              {toast.message}
            </AppText>
          </Animated.View>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: PAGE_MARGIN,
    right: PAGE_MARGIN,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: spacing.md,
    borderRadius: radii.panel,
    backgroundColor: colors.toast,
  },
});
