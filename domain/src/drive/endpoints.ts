import * as z from 'zod';
import { endpoint } from '../api';
import { Id, requiredText } from '../text';

export type DriveFailure =
  | 'drive_off'
  /** The person said no at Google, or left the Drive permission unticked. */
  | 'drive_denied'
  /** The handle is old, used, or someone else's. */
  | 'drive_link_expired';

export const startDriveConnection = endpoint({
  method: 'POST',
  path: '/drive/consent',
  summary: "Get the address of Google's consent page, which comes back to the app at /settings?drive=HANDLE",
  body: z.object({ from: z.enum(['phone', 'browser']) }),
  reply: z.object({ url: z.string() }),
});

export const finishDriveConnection = endpoint({
  method: 'PUT',
  path: '/drive/connection',
  summary: 'Redeem the one-time handle that the consent page came back with',
  body: z.object({ handle: requiredText(200) }),
});

export const disconnectDrive = endpoint({
  method: 'DELETE',
  path: '/drive/connection',
  summary: 'Stop backing up. What is in Drive stays there',
});

export const DriveStatus = z.object({
  /** `full` is still connected. */
  state: z.enum(['disconnected', 'connected', 'full']),
  /** The Google account's address. */
  account: z.string().nullable(),
  folders: z.array(z.object({ projectId: Id, projectName: z.string(), url: z.string() })),
});
export type DriveStatus = z.infer<typeof DriveStatus>;

export const getDriveStatus = endpoint({
  method: 'GET',
  path: '/drive/connection',
  summary: "Say how the connection stands, and where each project's folder is",
  reply: DriveStatus,
});
