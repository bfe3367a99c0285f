import { useState } from 'react';
import { Linking, StyleSheet } from 'react-native';
import {
  Camera as CameraView,
  getDefaultCameraDevice,
  useCameraDevice,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import type { Camera, ViewfinderProps } from '../../ports/camera';
import { localFileAt } from './files';

function Viewfinder({ active, torch, onReady, onFailure }: ViewfinderProps) {
  const device = useCameraDevice('back');
  const photos = usePhotoOutput({ containerFormat: 'jpeg' });
  const [running, setRunning] = useState(false);
  if (!device) return null;

  const capture = async () => {
    // A shutter's click would spoil a take.
    const { filePath } = await photos.capturePhotoToFile({ enableShutterSound: false }, {});
    return localFileAt(filePath, 'photo.jpg', 'image/jpeg');
  };

  // Even turning it off fails on a camera that has no torch, or has yet to start.
  const canLight = running && device.hasTorch;
  const light = torch ? 'on' : 'off';

  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[photos]}
      isActive={active}
      torchMode={canLight ? light : undefined}
      // A phone held flat over a receipt cannot sense which way is up.
      orientationSource="interface"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={() => {
        setRunning(true);
        onReady({ hasTorch: device.hasTorch, capture });
      }}
      onStopped={() => setRunning(false)}
      onError={onFailure}
    />
  );
}

export const camera: Camera = {
  async requestAccess() {
    const granted =
      VisionCamera.cameraPermissionStatus === 'authorized' || (await VisionCamera.requestCameraPermission());
    if (!granted) return 'denied';
    return (await getDefaultCameraDevice('back')) ? 'granted' : 'missing';
  },
  openSettings: () => Linking.openSettings(),
  Viewfinder,
};
