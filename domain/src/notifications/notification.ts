import * as z from 'zod';
import { NoticeEvent } from '../books';
import { Instant } from '../calendar';
import { Id } from '../text';

export const NotificationEvent = z.enum([
  ...NoticeEvent.options,
  'report_ready',
  'report_failed',
  'drive_full',
  'drive_disconnected',
  'drive_folder_lost',
]);
export type NotificationEvent = z.infer<typeof NotificationEvent>;

/** It holds no amount, because it may show on a locked screen. */
export const Notification = z.object({
  id: Id,
  event: NotificationEvent,
  projectId: Id,
  projectName: z.string(),
  /** The membership, advance, expense or report that it is about. */
  subjectId: Id.nullable(),
  /** Empty where the server itself acted. */
  actorName: z.string(),
  createdAt: Instant,
  read: z.boolean(),
});
export type Notification = z.infer<typeof Notification>;

export const INBOX_LENGTH = 100;
