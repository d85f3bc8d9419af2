import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Dialog } from '@/components/ui/Dialog';
import { ErrorText } from '@/components/ui/ErrorText';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useServices } from '@/hooks/useServices';
import { useShowToast } from '@/hooks/useShowToast';
import { useStrings } from '@/hooks/useStrings';
import { type Capture, getDisplayName } from '@/lib/captures/capture';
import { deleteCapture } from '@/lib/captures/deleteCapture';
import { formatDateTime } from '@/lib/dates/timestamps';
import { commonStrings } from '@/lib/i18n/strings/common';
import { entryStrings } from '@/lib/i18n/strings/entry';

type Props = { capture: Capture; isLastCapture: boolean; onClose: () => void };

export function DeleteCaptureDialog({ capture, isLastCapture, onClose }: Props) {
  const services = useServices();
  const common = useStrings(commonStrings);
  const strings = useStrings(entryStrings);
  const showToast = useShowToast();
  const [error, setError] = useState<string | null>(null);

  const deletion = useExclusiveAction(async () => {
    setError(null);
    const { status } = await deleteCapture(services, capture.id);
    if (status !== 'deleted') return setError(strings.deleteErrors[status]);
    showToast(strings.deleted);
    onClose();
  });

  return (
    <Dialog
      illustration="wastebasket"
      title={strings.deleteTitle}
      description={
        isLastCapture
          ? strings.deleteLastDescription(getDisplayName(capture))
          : strings.deleteDescription(formatDateTime(capture.capturedAt))
      }
      onRequestClose={onClose}
    >
      <ErrorText message={error} align="center" />
      <ButtonRow>
        <Button label={common.cancel} variant="secondary" isDisabled={deletion.isPending} onPress={onClose} />
        <Button label={strings.delete} variant="danger" isBusy={deletion.isPending} onPress={deletion.run} />
      </ButtonRow>
    </Dialog>
  );
}
