import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { FlatList, Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CaptureImagePage } from '@/components/entry/CaptureImagePage';
import { CloseButton } from '@/components/navigation/CloseButton';
import { HeaderBar } from '@/components/navigation/HeaderBar';
import { AppText } from '@/components/ui/AppText';
import { colors } from '@/constants/colors';
import { useCaptureIndexes } from '@/hooks/useCaptureIndexes';
import { getDisplayName } from '@/lib/captures/capture';
import type { CollectionEntry } from '@/lib/collection/entryQueries';
import { formatCount } from '@/lib/i18n/formatCount';

type Props = { entry: CollectionEntry; initialIndex: number; onClose: () => void };

/** A full-screen pager over the entry's captures, open while mounted. */
export function CaptureImageModal({ entry, initialIndex, onClose }: Props) {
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
      <GestureHandlerRootView style={styles.root}>
        <View style={[styles.header, { top: insets.top }]}>
          <HeaderBar leading={<CloseButton onPress={onClose} />}>
            <AppText role="heading" variant="section" color="white" isCompact numberOfLines={1}>
              {getDisplayName(entry)}
            </AppText>
            <AppText variant="caption" color="onDarkSecondary" isCompact>
              {formatCount(visibleIndex + 1)} / {formatCount(entry.captureCount)}
            </AppText>
          </HeaderBar>
        </View>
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
  header: { position: 'absolute', left: 0, right: 0, zIndex: 1 },
});
