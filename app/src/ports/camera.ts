import type { ComponentType } from 'react';
import type { LocalFile } from './local-file';

export type CameraAccess = 'granted' | 'denied' | 'missing';

export interface Lens {
  hasTorch: boolean;
  capture(): Promise<LocalFile>;
}

export interface ViewfinderProps {
  /** False releases the camera, as while another screen covers this one. */
  active: boolean;
  torch: boolean;
  /** Called each time that the picture starts. */
  onReady: (lens: Lens) => void;
  /** The camera would not start, or stopped: another app may hold it. */
  onFailure: () => void;
}

export interface Camera {
  /** Shows the system's question, unless it has been answered. */
  requestAccess(): Promise<CameraAccess>;
  /** Null in a browser, where a page cannot open its own site settings. */
  openSettings: (() => Promise<void>) | null;
  /** The back camera's live picture, filling its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
