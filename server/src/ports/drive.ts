/** Where the consent page comes back to. Google must know this address exactly. */
export const DRIVE_CALLBACK_PATH = '/drive/callback';

/** Something that only the Drive's holder, or a new folder, can put right. Any other error is worth another try. */
export class DriveTrouble extends Error {
  constructor(readonly code: 'revoked' | 'full' | 'folder_lost') {
    super(code);
  }
}

export interface DriveFile {
  id: string;
  folderId: string;
  name: string;
  mediaType: string;
  bytes: Uint8Array;
}

/** One person's Drive. Creating under an id that is already used succeeds and changes nothing. */
export interface DriveSpace {
  newIds(count: number): Promise<string[]>;
  /** False for a folder in the trash too. */
  hasFolder(id: string): Promise<boolean>;
  createFolder(id: string, name: string): Promise<void>;
  upload(file: DriveFile): Promise<void>;
}

export interface DriveGrant {
  refreshToken: string;
  /** The Google account's address. */
  account: string;
}

export interface Drive {
  /** The page comes back with `state` and a code, which is of no use without `verifier`. */
  startConsent(state: string): Promise<{ url: string; verifier: string }>;
  finishConsent(code: string, verifier: string): Promise<DriveGrant | 'denied' | 'expired'>;
  /** Ends every grant that this Google account has given us. */
  revoke(refreshToken: string): Promise<void>;
  open(refreshToken: string): DriveSpace;
  folderUrl(id: string): string;
}
