import { StyleSheet, Text, View } from 'react-native';

import type { BannerAd } from '@/lib/services/ads';

function FakeBanner() {
  return (
    <View style={styles.banner}>
      <Text>Test ad</Text>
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
