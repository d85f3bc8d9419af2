import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/constants/layout';

const MIN_BUTTON_WIDTH = 112;

type Props = { children: ReactNode };

/** Buttons of equal width side by side. They stack when the system text size leaves no room. */
export function ButtonRow({ children }: Props) {
  const { fontScale } = useWindowDimensions();

  return (
    <View style={styles.row}>
      {Children.map(children, (button) => (
        <View style={{ flexGrow: 1, flexBasis: MIN_BUTTON_WIDTH * fontScale }}>{button}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
