import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CaptureHeader } from '@/components/capture/CaptureHeader';
import { PhasePanel } from '@/components/capture/panels/PhasePanel';
import { SceneObjects } from '@/components/capture/scene/SceneObjects';
import { ReducedMotionFade } from '@/components/ui/ReducedMotionFade';
import { gradients } from '@/constants/colors';
import { PAGE_MARGIN, spacing } from '@/constants/layout';
import { useFlexibleSize } from '@/hooks/useFlexibleSize';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { CaptureAttempt } from '@/lib/attempt/captureAttempt';

// The header and the tallest panel, which is the reveal with an announcement.
const RESERVED_HEIGHT = 376;
const LARGE_TEXT_RESERVED_HEIGHT = 450;
const MAX_SCENE_SIZE = 330;
const TITLE_ROW_HEIGHT = 48;
const MIN_SCENE_SIZE_FOR_TITLE_ROW = 260;

type Props = { attempt: CaptureAttempt };

export function CaptureScene({ attempt }: Props) {
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const availableSize = useFlexibleSize({
    reservedHeight: isLargeText ? LARGE_TEXT_RESERVED_HEIGHT : RESERVED_HEIGHT,
    minSize: 110,
    maxSize: MAX_SCENE_SIZE,
  });
  const titleRowHeight = availableSize >= MIN_SCENE_SIZE_FOR_TITLE_ROW ? TITLE_ROW_HEIGHT : 0;

  return (
    <LinearGradient colors={gradients.scene} style={[styles.screen, { paddingTop: insets.top }]}>
      <StatusBar style="light" />
      <View style={styles.header}>
        <CaptureHeader attempt={attempt} titleRowHeight={titleRowHeight} />
      </View>
      {/* Outside the ScrollView, which would clip the rays and the capsule's flight. */}
      <ReducedMotionFade stepName={attempt.phase.name}>
        <SceneObjects attempt={attempt} size={availableSize - titleRowHeight} />
      </ReducedMotionFade>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.panel, { paddingBottom: insets.bottom + spacing.sm }]}
      >
        <PhasePanel attempt={attempt} />
      </ScrollView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  header: { zIndex: 1 },
  panel: { flexGrow: 1, paddingHorizontal: PAGE_MARGIN, paddingTop: spacing.sm },
});
