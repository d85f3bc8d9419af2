import type { CSSProperties } from 'react';
import { StyleSheet, View } from 'react-native';

import { filePicker } from '@/dev/browser/fileTransfer';
import { imageResizer } from '@/dev/browser/imageResizer';
import { DevPanel } from '@/dev/panel/DevPanel';

const PHONE_WIDTH = 390;
const PHONE_HEIGHT = 844;
const MAX_PHONE_WINDOW_WIDTH = 600;

export function isDesktopWindow(): boolean {
  return window.parent === window && window.innerWidth > MAX_PHONE_WINDOW_WIDTH;
}

/** The app runs in an iframe, so that window dimensions, sheets and dialogs are those of a phone. */
export function DesktopPage() {
  return (
    <View style={styles.page}>
      <iframe title="Ssokdex" src={window.location.href} allow="camera" style={FRAME_STYLE} />
      <View style={styles.panel}>
        <DevPanel services={{ filePicker, imageResizer }} />
      </View>
    </View>
  );
}

const FRAME_STYLE: CSSProperties = {
  flexShrink: 0,
  width: PHONE_WIDTH,
  height: `min(${PHONE_HEIGHT}px, 100vh - 36px)`,
  border: '10px solid #1D1418',
  borderRadius: 52,
};

const styles = StyleSheet.create({
  page: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 32,
    padding: 8,
    backgroundColor: '#E9E2E1',
  },
  panel: {
    flexShrink: 1,
    width: 440,
    height: '100%',
    maxHeight: PHONE_HEIGHT,
    borderRadius: 16,
    overflow: 'hidden',
  },
});
