import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AttemptProvider } from '@/components/capture/AttemptProvider';
import { ToastProvider } from '@/components/ui/ToastProvider';
import { AppServicesContext } from '@/hooks/useServices';
import type { AppServices } from '@/lib/services/services';

type Props = { services: AppServices; children: ReactNode };

export function AppProviders({ services, children }: Props) {
  return (
    <AppServicesContext value={services}>
      <GestureHandlerRootView>
        <ToastProvider>
          <AttemptProvider>
            <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
          </AttemptProvider>
        </ToastProvider>
      </GestureHandlerRootView>
    </AppServicesContext>
  );
}
