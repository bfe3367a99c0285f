import { failureCode } from '../api';
import { DiskError } from '../store';

/** Why the device could not do its part. Unlike a refusal, it says nothing about the command. */
export type Fault = 'offline' | 'session_expired' | 'rate_limited' | 'server_error' | DiskError['code'];

const NAMED = ['offline', 'session_expired', 'rate_limited'] as const;

export const faultOf = (error: unknown): Fault =>
  error instanceof DiskError ? error.code : (NAMED.find((code) => code === failureCode(error)) ?? 'server_error');
