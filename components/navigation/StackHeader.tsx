import type { ReactNode } from 'react';

import { HeaderBar } from '@/components/navigation/HeaderBar';
import { closeScreen } from '@/components/navigation/routes';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/lib/i18n/strings/common';

type Props = { title: string; trailing?: ReactNode };

export function StackHeader({ title, trailing }: Props) {
  const strings = useStrings(commonStrings);

  return (
    <HeaderBar
      leading={<IconButton icon="chevron-back" label={strings.back} onPress={closeScreen} />}
      trailing={trailing}
    >
      <AppText role="heading" variant="subtitle" color="primaryDark" align="center">
        {title}
      </AppText>
    </HeaderBar>
  );
}
