import * as z from 'zod';

export const Language = z.enum(['tr', 'en']);
export type Language = z.infer<typeof Language>;
