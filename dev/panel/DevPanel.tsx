import { reloadAppAsync } from 'expo';
import { useSyncExternalStore } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';

import { colors } from '@/constants/colors';
import { LAUNCH_SETTINGS } from '@/dev/createDevServices';
import { PANEL_SECTIONS, type PanelRow } from '@/dev/panel/sections';
import { DEFAULT_DEV_SETTINGS, type DevSettings } from '@/dev/settings';
import { devSettings, updateDevSettings } from '@/dev/settingsStore';
import { logError } from '@/lib/utilities/logError';

async function changeSettings(changes: Partial<DevSettings>): Promise<void> {
  await updateDevSettings(changes);
  if (LAUNCH_SETTINGS.some((name) => name in changes)) await reloadAppAsync();
}

type ChipProps = { label: string; changes: Partial<DevSettings>; isSelected?: boolean };

function Chip({ label, changes, isSelected = false }: ChipProps) {
  return (
    <Pressable
      role="button"
      aria-selected={isSelected}
      onPress={() => void changeSettings(changes).catch(logError)}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      <Text style={[styles.chipLabel, isSelected && styles.selectedChipLabel]}>{label}</Text>
    </Pressable>
  );
}

function SettingRow({ name, title, options }: PanelRow) {
  const settings = useSyncExternalStore(devSettings.subscribe, devSettings.getValue);
  return (
    <View role="group" aria-label={title} style={styles.row}>
      <Text style={styles.rowTitle}>{title}</Text>
      {options.map(({ label, value }) => (
        <Chip key={label} label={label} changes={{ [name]: value }} isSelected={settings[name] === value} />
      ))}
    </View>
  );
}

export function DevPanel() {
  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      <View style={styles.header}>
        <Text style={styles.title}>Dev panel</Text>
        <Chip label="restore defaults" changes={DEFAULT_DEV_SETTINGS} />
      </View>
      {Object.entries(PANEL_SECTIONS).map(([title, rows]) => (
        <View key={title} style={styles.section}>
          <Text style={styles.sectionTitle}>{title}</Text>
          {rows.map((row) => (
            <SettingRow key={row.name} {...row} />
          ))}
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
