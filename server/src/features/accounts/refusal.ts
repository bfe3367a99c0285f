import type { AccountFailure } from '@set-defteri/domain/accounts';
import { Refused } from '../../core/http';

const STATUS: Record<AccountFailure, number> = {
  credentials_wrong: 401,
  refresh_refused: 401,
  password_wrong: 403,
  code_wrong: 403,
  email_taken: 409,
  hand_over_first: 409,
  link_expired: 410,
  too_many_wrong_codes: 429,
};

export const refusal = (code: AccountFailure) => new Refused<AccountFailure>(STATUS[code], code);
