import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconRow } from '@/components/ui/IconRow';
import { PAGE_MARGIN, spacing } from '@/constants/layout';

type Props = {
  picture: ReactNode;
  title: string;
  titleVariant: 'hero' | 'display';
  tagline: string;
  notice: ComponentProps<typeof IconRow>;
  /** The actions, which stay on screen when the text scrolls. */
  children: ReactNode;
};

export function StepLayout({ picture, title, titleVariant, tagline, notice, children }: Props) {
  const insets = useSafeAreaInsets();

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        {picture}
        <AppText role="heading" variant={titleVariant} color="primaryDark" align="center">
          {title}
        </AppText>
        <AppText variant="lead" align="center" isCompact>
          {tagline}
        </AppText>
        <Card style={styles.notice}>
          <IconRow {...notice} />
        </Card>
      </ScrollView>
      <View style={[styles.actions, { paddingBottom: insets.bottom + spacing.xs }]}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: spacing.sm,
  },
  notice: { marginTop: spacing.md, padding: spacing.md },
  actions: { gap: spacing.xs, paddingHorizontal: PAGE_MARGIN, paddingTop: spacing.sm },
});
