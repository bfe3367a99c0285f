import * as z from 'zod';
import { endpoint } from '../api';

export const PushService = z.enum(['apns', 'fcm']);
export type PushService = z.infer<typeof PushService>;

export const PushAddress = z.object({
  service: PushService,
  token: z
    .string()
    .max(1000, 'too_long')
    .regex(/^[\w:-]+$/, 'required'),
});
export type PushAddress = z.infer<typeof PushAddress>;

export const registerPushDevice = endpoint({
  method: 'PUT',
  path: '/push/device',
  summary: "Send this person's notifications to this device until its session ends",
  body: PushAddress,
});

export const forgetPushDevice = endpoint({
  method: 'DELETE',
  path: '/push/device',
  summary: "Stop sending notifications to this session's device",
});
