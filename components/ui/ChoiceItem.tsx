import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconRow } from '@/components/ui/IconRow';
import { RadioIndicator } from '@/components/ui/RadioIndicator';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';

type Props = {
  icon: IconName;
  title: string;
  description?: string;
  isDestructive?: boolean;
  /** Makes the item a radio button. Leave it out for an action. */
  isSelected?: boolean;
  onPress: () => void;
};

export function ChoiceItem({ isSelected, onPress, ...rowProps }: Props) {
  const isAction = isSelected === undefined;
  const trailing = isAction ? (
    <Icon name="chevron-forward" color="textSecondary" />
  ) : (
    <RadioIndicator isSelected={isSelected} />
  );

  return (
    <Card
      role={isAction ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.item, isSelected && styles.selected]}
    >
      <IconRow {...rowProps} trailing={trailing} />
    </Card>
  );
}

const styles = StyleSheet.create({
  item: { padding: spacing.md },
  selected: { borderColor: colors.primary },
});
