import { useState } from 'react';

import { LocationPermissionNotice } from '@/components/settings/LocationPermissionNotice';
import { SettingsSection } from '@/components/settings/SettingsSection';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { usePermission } from '@/hooks/usePermission';
import { useQuery } from '@/hooks/useQuery';
import { useServices } from '@/hooks/useServices';
import { useShowToast } from '@/hooks/useShowToast';
import { useStrings } from '@/hooks/useStrings';
import { settingsStrings } from '@/lib/i18n/strings/settings';
import { enableLocation } from '@/lib/settings/enableLocation';
import { getSettings, type Settings, updateSettings } from '@/lib/settings/settings';

export function PrivacySection() {
  const strings = useStrings(settingsStrings);
  const services = useServices();
  const showToast = useShowToast();
  const settings = useQuery(getSettings);
  const permission = usePermission(services.location.permission);
  const [wasLocationDenied, setWasLocationDenied] = useState(false);

  function changeSettings(changes: Partial<Settings>): void {
    const { status } = updateSettings(services, changes);
    if (status !== 'updated') showToast(strings.saveFailures[status]);
  }

  const turnOnLocation = useExclusiveAction(async () => {
    const { status } = await enableLocation(services);
    await permission.refresh();
    setWasLocationDenied(status === 'denied');
    if (status !== 'updated' && status !== 'denied') showToast(strings.saveFailures[status]);
  });

  function changeLocation(isOn: boolean): void {
    if (isOn) return turnOnLocation.run();
    setWasLocationDenied(false);
    changeSettings({ locationEnabled: false });
  }

  // The setting can be on without the permission after a restore, or after the permission is revoked.
  const needsPermission = (settings.locationEnabled || wasLocationDenied) && !turnOnLocation.isPending;
  const lacksPermission = permission.status === 'requestable' || permission.status === 'blocked';

  return (
    <SettingsSection title={strings.privacySection}>
      <SwitchRow
        icon="location"
        title={strings.location}
        description={strings.locationDescription}
        isOn={settings.locationEnabled}
        onChange={changeLocation}
      />
      {needsPermission && lacksPermission && (
        <LocationPermissionNotice
          isBlocked={permission.status === 'blocked'}
          onRequest={turnOnLocation.run}
        />
      )}
      <SwitchRow
        icon="business"
        title={strings.cityLookup}
        description={strings.cityLookupDescription}
        isOn={settings.cityLookupEnabled}
        onChange={(cityLookupEnabled) => changeSettings({ cityLookupEnabled })}
      />
      <SwitchRow
        icon="stats-chart"
        title={strings.analytics}
        description={strings.analyticsDescription}
        isOn={settings.analyticsEnabled}
        onChange={(analyticsEnabled) => changeSettings({ analyticsEnabled })}
      />
    </SettingsSection>
  );
}
