import { useEffect, useRef, useState } from 'react';
import { Linking, StyleSheet } from 'react-native';
import {
  Camera as CameraView,
  getDefaultCameraDevice,
  useCameraDevice,
  usePhotoOutput,
  VisionCamera,
  type CameraRef,
} from 'react-native-vision-camera';
import type { Camera, ViewfinderProps } from '../../ports/camera';
import { watchForeground } from './device';
import { localFileAt } from './files';

function Viewfinder({ active, torch, onReady, onFailure }: ViewfinderProps) {
  const device = useCameraDevice('back');
  const photos = usePhotoOutput({ containerFormat: 'jpeg' });
  const [running, setRunning] = useState(false);
  const view = useRef<CameraRef>(null);

  // On Android the library keeps the camera, and its torch, running behind another app.
  const [inFront, setInFront] = useState(true);
  useEffect(() => watchForeground(setInFront), []);

  // The `torchMode` prop would report a torch that fails, as on a double tap, as the failure of the whole camera.
  useEffect(() => {
    if (running && device?.hasTorch) view.current?.controller?.setTorchMode(torch ? 'on' : 'off').catch(() => {});
  }, [running, device, torch]);

  if (!device) return null;

  const capture = async () => {
    // A shutter's click would spoil a take.
    const { filePath } = await photos.capturePhotoToFile({ enableShutterSound: false }, {});
    return localFileAt(filePath, 'photo.jpg', 'image/jpeg');
  };

  return (
    <CameraView
      ref={view}
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[photos]}
      isActive={active && inFront}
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
