import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { FlatList, Modal, StyleSheet, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CaptureImagePage } from '@/components/entry/CaptureImagePage';
import { HeaderBar } from '@/components/navigation/HeaderBar';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { colors } from '@/constants/colors';
import { useCaptureIndexes } from '@/hooks/useCaptureIndexes';
import { useStrings } from '@/hooks/useStrings';
import { getDisplayName } from '@/lib/captures/capture';
import type { CollectionEntry } from '@/lib/collection/entryQueries';
import { formatCount } from '@/lib/i18n/formatCount';
import { commonStrings } from '@/lib/i18n/strings/common';

type Props = { entry: CollectionEntry; initialIndex: number; onClose: () => void };

/** A full-screen pager over the entry's captures, open while mounted. */
export function CaptureImageModal({ entry, initialIndex, onClose }: Props) {
  const common = useStrings(commonStrings);
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const indexes = useCaptureIndexes(entry.captureCount);
  const [visibleIndex, setVisibleIndex] = useState(initialIndex);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* On Android a Modal is a separate window, which the app's own gesture root does not cover. */}
      <GestureHandlerRootView style={[styles.root, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <HeaderBar
          leading={<IconButton icon="close" variant="onDark" label={common.close} onPress={onClose} />}
        >
          <AppText role="heading" variant="section" color="white" isCompact numberOfLines={1}>
            {getDisplayName(entry)}
          </AppText>
          <AppText variant="caption" color="onDarkSecondary" isCompact>
            {formatCount(visibleIndex + 1)} / {formatCount(entry.captureCount)}
          </AppText>
        </HeaderBar>
        <FlatList
          horizontal
          pagingEnabled
          data={indexes}
          renderItem={({ item }) => <CaptureImagePage labelId={entry.labelId} index={item} />}
          getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
          initialScrollIndex={initialIndex}
          initialNumToRender={1}
          windowSize={3}
          showsHorizontalScrollIndicator={false}
          onScroll={({ nativeEvent }) => setVisibleIndex(Math.round(nativeEvent.contentOffset.x / width))}
        />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.scene },
});
