import { Icon } from '@/components/ui/Icon';

type Props = { isSelected: boolean };

export function RadioIndicator({ isSelected }: Props) {
  return (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      size={24}
      color={isSelected ? 'primary' : 'borderStrong'}
    />
  );
}
