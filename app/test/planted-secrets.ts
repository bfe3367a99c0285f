/** What must never reach an error report. Reports may quote source lines, so these have a file to themselves. */
export const PLANTED = {
  merchant: 'Kadıköy Büfe',
  amount: '1.320,00',
  password: 'gizli-parola-2026',
  refreshToken: 'rt-5f1c9a7e3b',
  resetToken: 'reset-8d2e4c6a',
  email: 'ayse.kaya@example.com',
};
