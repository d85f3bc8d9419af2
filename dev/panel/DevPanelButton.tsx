import { useState } from 'react';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';

import { colors } from '@/constants/colors';
import type { PanelServices } from '@/dev/panel/changeSettings';
import { DevPanel } from '@/dev/panel/DevPanel';
import { devSettings } from '@/dev/settingsStore';

type Props = { services: PanelServices };

/** A tab within the page margin at the left edge, where it covers no control of the app. */
export function DevPanelButton({ services }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = () => setIsOpen(false);
  if (!devSettings.getValue().isPanelButtonVisible) return null;

  return (
    <>
      <Pressable
        role="button"
        aria-label="Open the dev panel"
        onPress={() => setIsOpen(true)}
        style={styles.tab}
      >
        <Text style={styles.tabLabel}>{'D\nE\nV'}</Text>
      </Pressable>
      <Modal visible={isOpen} transparent animationType="fade" onRequestClose={closePanel}>
        <Pressable
          role="button"
          aria-label="Close the dev panel"
          onPress={closePanel}
          style={styles.backdrop}
        />
        <View style={styles.sheet}>
          <DevPanel services={services} />
        </View>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    top: '42%',
    left: 0,
    width: 16,
    paddingVertical: 10,
    borderTopRightRadius: 8,
    borderBottomRightRadius: 8,
    backgroundColor: colors.backdrop,
  },
  tabLabel: { textAlign: 'center', fontSize: 9, fontWeight: '700', color: colors.surface },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  sheet: { flex: 3, paddingBottom: 32, backgroundColor: colors.surface },
});
