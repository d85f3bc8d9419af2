import { openCamera } from '@/components/navigation/routes';
import { Button } from '@/components/ui/Button';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/lib/i18n/strings/common';

type Props = { size?: 'regular' | 'large' };

export function ExploreButton({ size }: Props) {
  const strings = useStrings(commonStrings);
  return <Button label={strings.explore} icon="camera" size={size} onPress={openCamera} />;
}
