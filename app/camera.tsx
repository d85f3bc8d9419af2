import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { CameraPermissionPanel } from '@/components/camera/CameraPermissionPanel';
import { CameraSession } from '@/components/camera/CameraSession';
import { CloseButton } from '@/components/navigation/CloseButton';
import { HeaderBar } from '@/components/navigation/HeaderBar';
import { Page } from '@/components/ui/Page';
import { usePermission } from '@/hooks/usePermission';
import { useServices } from '@/hooks/useServices';

export default function CameraScreen() {
  const { camera } = useServices();
  const permission = usePermission(camera.permission);
  const isFocused = useIsFocused();
  const [isFlashEnabled, setIsFlashEnabled] = useState(false);
  const [sessionKey, setSessionKey] = useState(0);

  // Only one preview can exist on the phone, so it unmounts while another screen covers this one.
  if (permission.status === null || !isFocused) return null;

  if (permission.status !== 'granted') {
    return (
      <Page>
        <HeaderBar leading={<CloseButton variant="light" />} />
        <CameraPermissionPanel status={permission.status} onRequest={permission.request} />
      </Page>
    );
  }

  return (
    <CameraSession
      key={sessionKey}
      isFlashEnabled={isFlashEnabled}
      onToggleFlash={() => setIsFlashEnabled(!isFlashEnabled)}
      onRestart={() => setSessionKey(sessionKey + 1)}
    />
  );
}
