import type { ComponentType } from 'react';

import { AppRoot } from '@/components/AppRoot';
import { createBrowserServices } from '@/dev/browser/createBrowserServices';
import { DesktopPage, isDesktopWindow } from '@/dev/browser/DesktopPage';
import { addPhoneStyles, preventHiddenOverflowScroll } from '@/dev/browser/phoneEmulation';
import { emulateTextScale } from '@/dev/browser/textScale';
import { createDevServices } from '@/dev/createDevServices';
import { loadPendingCollection } from '@/dev/demo/loadCollection';
import { createFakeServices } from '@/dev/fakes/services';
import { DevPanelButton } from '@/dev/panel/DevPanelButton';
import { devSettings, loadDevSettings } from '@/dev/settingsStore';
import { logError } from '@/lib/utilities/logError';

export async function loadApp(): Promise<ComponentType> {
  await loadDevSettings();
  // The desktop page and the app in its frame share the settings through localStorage.
  window.addEventListener('storage', () => void loadDevSettings().catch(logError));
  if (isDesktopWindow()) return DesktopPage;

  addPhoneStyles();
  preventHiddenOverflowScroll();
  emulateTextScale(devSettings.getValue().textScale);

  const fakes = createFakeServices();
  const browserServices = await createBrowserServices(fakes);
  await loadPendingCollection(browserServices);
  const services = createDevServices(browserServices, fakes, true);

  return function BrowserApp() {
    return (
      <>
        <AppRoot services={services} />
        {window.parent === window && <DevPanelButton services={services} />}
      </>
    );
  };
}
