import { useSyncExternalStore } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';

import { colors } from '@/constants/colors';
import { changeSettings, type PanelServices } from '@/dev/panel/changeSettings';
import { PANEL_SECTIONS, type PanelRow } from '@/dev/panel/sections';
import { DEFAULT_DEV_SETTINGS, type DevSettings } from '@/dev/settings';
import { devSettings } from '@/dev/settingsStore';
import { logError } from '@/lib/utilities/logError';

type Props = { services: PanelServices };

export function DevPanel({ services }: Props) {
  const settings = useSyncExternalStore(devSettings.subscribe, devSettings.getValue);

  function renderChip(label: string, changes: Partial<DevSettings>, isSelected = false) {
    return (
      <Pressable
        key={label}
        role="button"
        aria-selected={isSelected}
        onPress={() => void changeSettings(services, changes).catch(logError)}
        style={[styles.chip, isSelected && styles.selectedChip]}
      >
        <Text style={[styles.chipLabel, isSelected && styles.selectedChipLabel]}>{label}</Text>
      </Pressable>
    );
  }

  function renderRow({ name, title, options }: PanelRow) {
    return (
      <View key={name} role="group" aria-label={title} style={styles.row}>
        <Text style={styles.rowTitle}>{title}</Text>
        {options.map(({ label, value }) => renderChip(label, { [name]: value }, settings[name] === value))}
      </View>
    );
  }

  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      <View style={styles.header}>
        <Text style={styles.title}>Dev panel</Text>
        {renderChip('restore defaults', DEFAULT_DEV_SETTINGS)}
      </View>
      {Object.entries(PANEL_SECTIONS).map(([title, rows]) => (
        <View key={title} style={styles.section}>
          <Text style={styles.sectionTitle}>{title}</Text>
          {rows.map(renderRow)}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: colors.surface },
  content: { gap: 16, padding: 20 },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  title: { fontSize: 18, fontWeight: '700', color: colors.text },
  section: { gap: 10, paddingTop: 12, borderTopWidth: 1, borderTopColor: colors.border },
  sectionTitle: { fontSize: 14, fontWeight: '700', color: colors.text },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  rowTitle: { width: '100%', fontSize: 12, color: colors.textSecondary },
  chip: { paddingHorizontal: 12, paddingVertical: 7, borderRadius: 16, backgroundColor: '#F3EEEE' },
  selectedChip: { backgroundColor: colors.text },
  chipLabel: { fontSize: 13, color: colors.text },
  selectedChipLabel: { color: colors.surface },
});
