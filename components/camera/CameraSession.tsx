import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CameraControls } from '@/components/camera/CameraControls';
import { CameraErrorPanel } from '@/components/camera/CameraErrorPanel';
import { type CameraStatus, CameraStatusMessage } from '@/components/camera/CameraStatusMessage';
import { DailyTargetPill } from '@/components/camera/DailyTargetPill';
import { Viewfinder } from '@/components/camera/Viewfinder';
import { CloseButton } from '@/components/navigation/CloseButton';
import { HeaderBar } from '@/components/navigation/HeaderBar';
import { IconButton } from '@/components/ui/IconButton';
import { type LoadStatus, useModelStatus } from '@/hooks/useModelStatus';
import { usePreviewStatus } from '@/hooks/usePreviewStatus';
import { useServices } from '@/hooks/useServices';
import { useShutter } from '@/hooks/useShutter';
import { useStrings } from '@/hooks/useStrings';
import { cameraStrings } from '@/lib/i18n/strings/camera';

type Props = { isFlashEnabled: boolean; onToggleFlash: () => void; onRestart: () => void };

/** One mount of the preview. iOS reports readiness once per mount, so `onRestart` must remount this component. */
export function CameraSession({ isFlashEnabled, onToggleFlash, onRestart }: Props) {
  const { camera } = useServices();
  const strings = useStrings(cameraStrings);
  const insets = useSafeAreaInsets();
  const modelStatus = useModelStatus();
  const { previewStatus, setPreviewStatus } = usePreviewStatus();
  const { cameraRef, pressShutter, frozenPhotoUri, failure, isBusy } = useShutter();
  const status = getCameraStatus(previewStatus, modelStatus, isBusy);

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <StatusBar style="light" />
      <HeaderBar
        leading={<CloseButton />}
        trailing={
          <IconButton
            icon={isFlashEnabled ? 'flash' : 'flash-off-outline'}
            label={isFlashEnabled ? strings.turnFlashOff : strings.turnFlashOn}
            variant={isFlashEnabled ? 'filled' : 'onDark'}
            onPress={onToggleFlash}
          />
        }
      >
        <DailyTargetPill />
      </HeaderBar>
      {previewStatus === 'error' || modelStatus === 'error' ? (
        <CameraErrorPanel source={previewStatus === 'error' ? 'camera' : 'model'} onRetry={onRestart} />
      ) : (
        <>
          <Viewfinder
            isScanning={isBusy}
            frozenPhotoUri={frozenPhotoUri}
            message={<CameraStatusMessage status={status} failure={failure} />}
          >
            <camera.Preview
              ref={cameraRef}
              isFlashEnabled={isFlashEnabled}
              onReady={() => setPreviewStatus('ready')}
              onError={() => setPreviewStatus('error')}
            />
          </Viewfinder>
          <CameraControls status={status} onShutterPress={pressShutter} />
        </>
      )}
    </View>
  );
}

function getCameraStatus(previewStatus: LoadStatus, modelStatus: LoadStatus, isBusy: boolean): CameraStatus {
  if (previewStatus !== 'ready') return 'cameraStarting';
  if (modelStatus !== 'ready') return 'modelLoading';
  return isBusy ? 'recognizing' : 'ready';
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
