import type { ClosingFailure } from '@set-defteri/domain/closings';
import type { Codes } from '../../core/i18n';
import type { Feature } from '../../core/shell';

const codes: Codes<ClosingFailure> = {
  closing_undone: {
    tr: 'Bu kapama geri alınmış. Avans yeniden kapatılınca yeni PDF’i alabilirsiniz.',
    en: 'This closing was undone. There will be a new PDF once the advance is closed again.',
  },
};

export const closings: Feature = {
  codes,
  screens: {
    statement: () => import('./statement-screen'),
    closing: () => import('./closing-screen'),
    pastClosing: () => import('./past-closing-screen'),
  },
};
