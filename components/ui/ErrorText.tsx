import type { TextStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useAnnouncement } from '@/hooks/useAnnouncement';

type Props = { message: string | null; align?: TextStyle['textAlign'] };

/** An inline error that the screen reader announces. Renders nothing while `message` is null. */
export function ErrorText({ message, align }: Props) {
  useAnnouncement(message);
  if (message === null) return null;

  return (
    <AppText role="alert" variant="captionStrong" color="danger" align={align}>
      {message}
    </AppText>
  );
}
