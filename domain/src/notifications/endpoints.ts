import * as z from 'zod';
import { endpoint } from '../api';
import { Id } from '../text';
import { INBOX_LENGTH } from './notification';

export const markNotificationsRead = endpoint({
  method: 'POST',
  path: '/notifications/read',
  summary: 'Mark notifications as read. The next sync brings the inbox to every device',
  body: z.object({ ids: z.array(Id).max(INBOX_LENGTH, 'list_too_long') }),
});
