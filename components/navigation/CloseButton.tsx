import { closeScreen } from '@/components/navigation/routes';
import { IconButton } from '@/components/ui/IconButton';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/lib/i18n/strings/common';

type Props = { variant?: 'light' | 'onDark'; onPress?: () => void };

export function CloseButton({ variant = 'onDark', onPress = closeScreen }: Props) {
  const strings = useStrings(commonStrings);
  return <IconButton icon="close" label={strings.close} variant={variant} onPress={onPress} />;
}
