import { defineStrings, useStrings } from '../../core/i18n';
import { useFeedback } from '../../ui';

const strings = defineStrings({
  tr: {
    title: 'Harcama neden reddediliyor?',
    message: 'Harcayan gerekçeyi görür; düzeltip yeniden gönderebilir.',
    reject: 'Reddet',
    unreadable: 'Fiş okunmuyor',
    wrongAmount: 'Tutar fişle tutmuyor',
    duplicate: 'Mükerrer',
    needsInvoice: 'Fatura gerekiyor',
    notOurs: 'Yapım gideri değil',
  },
  en: {
    title: 'Why reject this expense?',
    message: 'Whoever submitted it sees the reason, and can correct and resubmit.',
    reject: 'Reject',
    unreadable: 'Unreadable receipt',
    wrongAmount: 'Amount differs from the receipt',
    duplicate: 'Duplicate',
    needsInvoice: 'Needs an invoice',
    notOurs: 'Not a production cost',
  },
});

const USUAL_REASONS = ['unreadable', 'wrongAmount', 'duplicate', 'needsInvoice', 'notOurs'] as const;
export type UsualReason = (typeof USUAL_REASONS)[number];

/** Asks why an expense is rejected, starting from the `likely` reason. Null where the person backed out. */
export function useRejectionReason(): (likely?: UsualReason) => Promise<string | null> {
  const t = useStrings(strings);
  const { askReason } = useFeedback();
  return (likely) =>
    askReason({
      title: t('title'),
      message: t('message'),
      action: t('reject'),
      danger: true,
      suggestions: USUAL_REASONS.map((reason) => t(reason)),
      likely: likely && t(likely),
    });
}
