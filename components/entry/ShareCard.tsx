import { LinearGradient } from 'expo-linear-gradient';
import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { Capsule } from '@/components/capsule/Capsule';
import { CaptureImage } from '@/components/entry/CaptureImage';
import { RarityTile } from '@/components/entry/RarityTile';
import { ShareCardBackground } from '@/components/entry/ShareCardBackground';
import { RarityBadge } from '@/components/rarity/RarityBadge';
import { AppText } from '@/components/ui/AppText';
import { colors, rarityColors, shadows } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useStrings } from '@/hooks/useStrings';
import { getDisplayName } from '@/lib/captures/capture';
import type { CollectionEntry } from '@/lib/collection/entryQueries';
import { commonStrings } from '@/lib/i18n/strings/common';
import { entryStrings } from '@/lib/i18n/strings/entry';
import { getEntryNumber } from '@/lib/labels/labels';

type Props = { entry: CollectionEntry; ref: Ref<View> };

/** Opaque with square corners, because some apps draw a PNG's transparent pixels black. */
export function ShareCard({ entry, ref }: Props) {
  const common = useStrings(commonStrings);
  const strings = useStrings(entryStrings);

  return (
    <View ref={ref} collapsable={false}>
      <LinearGradient
        colors={rarityColors[entry.rarity].capsule}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.frame}
      >
        <View style={styles.card}>
          <View style={styles.header}>
            <View style={styles.logo}>
              <Capsule size={18} />
            </View>
            <AppText variant="subtitle" color="primaryDark" allowFontScaling={false} style={styles.appName}>
              {common.appName}
            </AppText>
            <AppText variant="captionBold" color="textSecondary" allowFontScaling={false}>
              {strings.entryNumber(getEntryNumber(entry.labelId))}
            </AppText>
          </View>
          <RarityTile rarity={entry.rarity} style={styles.tile}>
            <ShareCardBackground rarity={entry.rarity} />
            <CaptureImage paths={entry} isLarge />
          </RarityTile>
          <View style={styles.caption}>
            <AppText variant="subtitle" align="center" allowFontScaling={false}>
              {getDisplayName(entry)}
            </AppText>
            <AppText
              variant="caption"
              color="textSecondary"
              align="center"
              allowFontScaling={false}
              style={styles.englishName}
            >
              {entry.nameEn}
            </AppText>
            <RarityBadge rarity={entry.rarity} isLarge />
          </View>
        </View>
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { padding: spacing.md },
  card: {
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: spacing.xs },
  logo: { padding: 3, borderRadius: spacing.sm, backgroundColor: colors.primaryTintDark },
  appName: { flex: 1 },
  tile: { padding: spacing.lg, overflow: 'hidden' },
  caption: { alignItems: 'center', paddingBottom: spacing.xs },
  englishName: { marginBottom: 6 },
});
