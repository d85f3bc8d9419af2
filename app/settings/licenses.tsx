import { useState } from 'react';

import { StackHeader } from '@/components/navigation/StackHeader';
import { LicenseCard } from '@/components/settings/LicenseCard';
import { Page } from '@/components/ui/Page';
import { PageList } from '@/components/ui/PageList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useStrings } from '@/hooks/useStrings';
import { settingsStrings } from '@/lib/i18n/strings/settings';
import { LICENSE_ITEMS, type LicenseItem } from '@/lib/licenses/licenses';

export default function LicensesScreen() {
  const strings = useStrings(settingsStrings);
  // Several stay open, because closing a long text above the tapped card would scroll that card away.
  const [expandedNames, setExpandedNames] = useState<readonly string[]>([]);

  function renderItem({ item }: { item: LicenseItem }) {
    if (item.type === 'section') return <SectionHeader title={strings.licenseSections[item.name]} />;

    const isExpanded = expandedNames.includes(item.name);
    const nextNames = isExpanded
      ? expandedNames.filter((name) => name !== item.name)
      : [...expandedNames, item.name];
    return <LicenseCard notice={item} isExpanded={isExpanded} onToggle={() => setExpandedNames(nextNames)} />;
  }

  return (
    <Page>
      <StackHeader title={strings.licenses} />
      <PageList
        data={LICENSE_ITEMS}
        keyExtractor={(item) => item.name}
        getItemType={(item) => item.type}
        renderItem={renderItem}
      />
    </Page>
  );
}
