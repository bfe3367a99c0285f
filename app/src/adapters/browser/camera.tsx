import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { Camera, ViewfinderProps } from '../../ports/camera';
import { localFileOf } from './local-file';

// Unless asked for more, a browser gives 640 by 480, which is too coarse to read.
const BACK_CAMERA = { video: { facingMode: 'environment', width: { ideal: 3264 }, height: { ideal: 2448 } } };
const FILL = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;

const release = (stream: MediaStream) => stream.getTracks().forEach((track) => track.stop());
const hasTorch = (track: MediaStreamTrack) => 'torch' in track.getSettings();

async function capture(video: HTMLVideoElement) {
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  const photo = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.95 });
  return localFileOf(new File([photo], 'photo.jpg', { type: photo.type }));
}

function Viewfinder({ active, torch, onReady, onFailure }: ViewfinderProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [track, setTrack] = useState<MediaStreamTrack>();
  const ready = useEffectEvent(onReady);
  const failed = useEffectEvent(onFailure);

  useEffect(() => {
    const video = videoRef.current;
    if (!active || !video) return;
    let wanted = true;
    const play = async (stream: MediaStream) => {
      if (!wanted) return;
      video.srcObject = stream;
      await video.play();
      const [playing] = stream.getVideoTracks();
      if (!wanted || !playing) return;
      playing.addEventListener('ended', () => failed());
      setTrack(playing);
      ready({ hasTorch: hasTorch(playing), capture: () => capture(video) });
    };
    const opening = navigator.mediaDevices.getUserMedia(BACK_CAMERA);
    opening.then(play).catch(() => wanted && failed());
    return () => {
      wanted = false;
      opening.then(release, () => {});
    };
  }, [active]);

  useEffect(() => {
    const light: MediaTrackConstraintSet & { torch: boolean } = { torch };
    // A torch that will not light leaves the camera usable.
    if (track && hasTorch(track)) track.applyConstraints({ advanced: [light] }).catch(() => {});
  }, [track, torch]);

  return <video ref={videoRef} muted playsInline aria-hidden style={FILL} />;
}

export const camera: Camera = {
  async requestAccess() {
    try {
      release(await navigator.mediaDevices.getUserMedia(BACK_CAMERA));
      return 'granted';
    } catch (error) {
      return error instanceof DOMException && error.name === 'NotAllowedError' ? 'denied' : 'missing';
    }
  },
  openSettings: null,
  Viewfinder,
};
