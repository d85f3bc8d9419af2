import { ErrorPage } from '@/components/startup/ErrorPage';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/lib/i18n/strings/common';
import { startupStrings } from '@/lib/i18n/strings/startup';

type Props = { onRetry: () => void };

export function DatabaseError({ onRetry }: Props) {
  const common = useStrings(commonStrings);
  const strings = useStrings(startupStrings);

  return (
    <ErrorPage
      illustration="floppyDisk"
      title={strings.databaseErrorTitle}
      description={strings.databaseErrorDescription}
      actionLabel={common.tryAgain}
      onAction={onRetry}
    />
  );
}
