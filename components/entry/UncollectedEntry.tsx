import { Capsule } from '@/components/capsule/Capsule';
import { ExploreButton } from '@/components/navigation/ExploreButton';
import { StackHeader } from '@/components/navigation/StackHeader';
import { MessagePanel } from '@/components/ui/MessagePanel';
import { rarityColors } from '@/constants/colors';
import { useStrings } from '@/hooks/useStrings';
import { getLabelNames } from '@/lib/i18n/entryNames';
import { entryStrings } from '@/lib/i18n/strings/entry';
import { getEntryNumber, getLabel } from '@/lib/labels/labels';

type Props = { labelId: number };

export function UncollectedEntry({ labelId }: Props) {
  const strings = useStrings(entryStrings);

  return (
    <>
      <StackHeader title={strings.entryNumber(getEntryNumber(labelId))} />
      <MessagePanel
        picture={<Capsule size={128} gradient={rarityColors[getLabel(labelId).rarity].capsule} />}
        title={strings.uncollectedTitle}
        description={strings.uncollectedDescription(getLabelNames(labelId))}
      >
        <ExploreButton />
      </MessagePanel>
    </>
  );
}
