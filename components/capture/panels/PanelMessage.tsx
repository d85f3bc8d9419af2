import { AppText } from '@/components/ui/AppText';

type Props = { title: string; description: string };

export function PanelMessage({ title, description }: Props) {
  return (
    <>
      <AppText role="heading" variant="title" color="white" align="center">
        {title}
      </AppText>
      <AppText color="onDarkSecondary" align="center">
        {description}
      </AppText>
    </>
  );
}
