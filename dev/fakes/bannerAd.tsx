import { StyleSheet, Text, View } from 'react-native';

import type { BannerAd } from '@/lib/services/ads';

export const FAKE_BANNER_TEXT = 'Test ad';

function FakeBanner() {
  return (
    <View style={styles.banner}>
      <Text>{FAKE_BANNER_TEXT}</Text>
    </View>
  );
}

export const FAKE_BANNER_AD: BannerAd = { height: 50, View: FakeBanner };

const styles = StyleSheet.create({
  banner: {
    width: 320,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: 'gainsboro',
  },
});
