import type { StepIntent } from '@set-defteri/domain/advances';
import type { Advance } from '@set-defteri/domain/books';
import { defineStrings, useFormat, useStrings } from '../../core/i18n';
import { useCan, useCommands } from '../../core/services';
import { useOpenProject } from '../../core/shell';
import { orThrow, useFeedback, type ButtonProps } from '../../ui';
import { useAdvanceTexts } from './use-advance-texts';

const strings = defineStrings({
  tr: {
    approve: 'Onayla',
    approveDone: 'Onaylandı. Parayı verince “Gönderildi” olarak işaretleyin.',
    reject: 'Reddet',
    rejectTitle: 'Talep reddedilsin mi?',
    rejectMessage: '{{name}}, {{amount}} istedi. Yazdığınız gerekçeyi görecek.',
    rejectDone: 'Talep reddedildi.',
    send: 'Gönderildi olarak işaretle',
    sendAction: 'Gönderildi',
    sendTitle: 'Para gönderildi mi?',
    sendMessage: '{{amount}}, {{name}} adına avans olarak yazılacak.',
    sendDone: 'Avans gönderildi.',
    receive: 'Teslim aldım',
    receiveFor: 'Teslim aldı',
    receiveDone: 'Teslim alındı olarak işaretlendi.',
    decline: 'Geri çevir',
    declineTitle: 'Aktarım geri çevrilsin mi?',
    declineMessage: '{{amount}}, aktaran kişinin hesabında kalacak.',
    declineDone: 'Aktarım geri çevrildi.',
    cancel: 'Avansı iptal et',
    cancelTitle: 'Avans neden iptal ediliyor?',
    cancelMessage: '{{name}} adına yazılan {{amount}} artık sayılmayacak. Kayıt, gerekçesiyle geçmişte kalır.',
    cancelDone: 'Avans iptal edildi.',
    usualMistakes: 'Yanlış tutar|Yanlış kişi|İki kez girildi',
    delete: 'Talebi sil',
    deleteTitle: 'Talep silinsin mi?',
    deleteMessage: '{{amount}} tutarındaki talep geri çekilecek.',
    deleteDone: 'Talep silindi.',
    backOut: 'Vazgeç',
  },
  en: {
    approve: 'Approve',
    approveDone: 'Approved. Mark it as sent once the money has gone.',
    reject: 'Reject',
    rejectTitle: 'Reject the request?',
    rejectMessage: '{{name}} asked for {{amount}}, and will see your reason.',
    rejectDone: 'Request rejected.',
    send: 'Mark as sent',
    sendAction: 'It was sent',
    sendTitle: 'Has the money been sent?',
    sendMessage: '{{amount}} will count as an advance to {{name}}.',
    sendDone: 'Advance sent.',
    receive: 'Mark received',
    receiveFor: 'Mark received',
    receiveDone: 'Marked as received.',
    decline: 'Decline',
    declineTitle: 'Decline the hand-over?',
    declineMessage: '{{amount}} will stay with the teammate who offered it.',
    declineDone: 'Hand-over declined.',
    cancel: 'Cancel advance',
    cancelTitle: 'Why cancel this advance?',
    cancelMessage: 'The {{amount}} for {{name}} will no longer count. It stays in the history with your reason.',
    cancelDone: 'Advance cancelled.',
    usualMistakes: 'Wrong amount|Wrong person|Entered twice',
    delete: 'Delete request',
    deleteTitle: 'Delete the request?',
    deleteMessage: 'The request for {{amount}} will be withdrawn.',
    deleteDone: 'Request deleted.',
    backOut: 'Not now',
  },
});

const KINDS = {
  approve: 'primary',
  send: 'primary',
  receive: 'primary',
  reject: 'danger',
  decline: 'danger',
  cancel: 'danger',
  delete: 'danger',
} as const;

export type StepName = keyof typeof KINDS;

/** What moves an advance on, each after the step that would turn it down. */
export const NEXT_STEPS: StepName[] = ['reject', 'approve', 'send', 'decline', 'receive'];

/** Buttons for those of the named steps that the rules allow this person now. */
export function useAdvanceSteps(advance: Advance): (names: StepName[], onDone?: () => void) => ButtonProps[] {
  const t = useStrings(strings);
  const format = useFormat();
  const { project, me, pendingIds } = useOpenProject();
  const can = useCan(project.id);
  const { run } = useCommands(project.id);
  const { toast, confirm, askReason } = useFeedback();
  const values = { name: useAdvanceTexts().nameOf(advance.toMembershipId), amount: format.money(advance.amount) };
  const intentOf = (step: StepName, reason = '') =>
    ({ type: `advance.${step}`, advanceId: advance.id, reason }) as StepIntent;

  /** The reason given, or null where the person backed out. */
  async function ask(step: StepName): Promise<string | null> {
    if (step === 'approve' || step === 'receive') return '';
    const question = {
      title: t(`${step}Title`),
      message: t(`${step}Message`, values),
      action: t(step === 'send' ? 'sendAction' : step),
      cancel: t('backOut'),
      danger: KINDS[step] === 'danger',
    };
    if (step === 'reject') return askReason({ ...question, optional: true });
    if (step === 'cancel') return askReason({ ...question, suggestions: t('usualMistakes').split('|') });
    return (await confirm(question)) ? '' : null;
  }

  // The server cannot judge a request that it has yet to see.
  const isOffered = (step: StepName) => (step === 'delete' || !pendingIds.has(advance.id)) && can(intentOf(step));

  return (names, onDone) =>
    names.filter(isOffered).map((step) => ({
      kind: KINDS[step],
      label: t(step === 'receive' && advance.toMembershipId !== me.id ? 'receiveFor' : step),
      async onPress() {
        const reason = await ask(step);
        if (reason === null) return;
        orThrow(await run(intentOf(step, reason)));
        toast(t(`${step}Done`));
        onDone?.();
      },
    }));
}
