import * as z from 'zod';
import { endpoint } from '../api';
import { Store } from '../purchases';
import { PushService } from '../push';

/** The optional services that this server has been set up with. */
export const Services = z.object({
  drive: z.boolean(),
  stores: z.array(Store),
  push: z.array(PushService),
  browserSentryDsn: z.string().nullable(),
});
export type Services = z.infer<typeof Services>;

export const getServices = endpoint({
  method: 'GET',
  path: '/services',
  summary: 'Say which optional services are on',
  public: true,
  reply: Services,
});
