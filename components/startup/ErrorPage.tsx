import { Button } from '@/components/ui/Button';
import { Illustration } from '@/components/ui/Illustration';
import { MessagePanel } from '@/components/ui/MessagePanel';
import { Page } from '@/components/ui/Page';
import type { IllustrationName } from '@/constants/illustrationNames';

type Props = {
  illustration: IllustrationName;
  title: string;
  description: string;
  actionLabel: string;
  onAction: () => void;
};

export function ErrorPage({ illustration, title, description, actionLabel, onAction }: Props) {
  return (
    <Page>
      <MessagePanel
        picture={<Illustration name={illustration} size={112} />}
        title={title}
        description={description}
      >
        <Button label={actionLabel} onPress={onAction} />
      </MessagePanel>
    </Page>
  );
}
