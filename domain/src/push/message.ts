import type { Notification, NotificationEvent } from '../notifications';
import type { Language } from '../text';

const SENTENCES: Record<NotificationEvent, Record<Language, (actor: string) => string>> = {
  invited: {
    tr: (actor) => `${actor} sizi ekibe davet etti.`,
    en: (actor) => `${actor} invited you to the crew.`,
  },
  invitation_accepted: {
    tr: (actor) => `${actor} ekibe katıldı.`,
    en: (actor) => `${actor} joined the crew.`,
  },
  invitation_declined: {
    tr: (actor) => `${actor} daveti reddetti.`,
    en: (actor) => `${actor} declined the invitation.`,
  },
  advance_requested: {
    tr: (actor) => `${actor} avans istedi.`,
    en: (actor) => `${actor} requested an advance.`,
  },
  advance_approved: {
    tr: (actor) => `${actor} avans talebinizi onayladı.`,
    en: (actor) => `${actor} approved your advance request.`,
  },
  advance_rejected: {
    tr: (actor) => `${actor} avans talebinizi reddetti.`,
    en: (actor) => `${actor} rejected your advance request.`,
  },
  advance_sent: {
    tr: (actor) => `${actor} size avans gönderdi. Elinize geçince teyit edin.`,
    en: (actor) => `${actor} sent you an advance. Confirm it once you have it.`,
  },
  advance_declined: {
    tr: (actor) => `${actor} verdiğiniz avansı kabul etmedi.`,
    en: (actor) => `${actor} declined the advance you handed over.`,
  },
  advance_cancelled: {
    tr: (actor) => `${actor} bir avansı iptal etti.`,
    en: (actor) => `${actor} cancelled an advance.`,
  },
  hand_over_to_confirm: {
    tr: (actor) => `${actor}, uygulamayı kullanmayan birine avans aktardı. Teyidiniz gerekiyor.`,
    en: (actor) => `${actor} handed cash to someone who does not use the app. It needs your confirmation.`,
  },
  expense_rejected: {
    tr: (actor) => `${actor} bir harcamanızı reddetti.`,
    en: (actor) => `${actor} rejected one of your expenses.`,
  },
  report_ready: {
    tr: () => 'Raporunuz hazır.',
    en: () => 'Your report is ready.',
  },
  report_failed: {
    tr: () => 'Rapor oluşturulamadı. Krediniz kullanılmadı.',
    en: () => 'The report could not be made. No credit was used.',
  },
  drive_full: {
    tr: () => 'Google Drive’ınız dolu. Yer açtığınızda fişler yedeklenecek.',
    en: () => 'Your Google Drive is full. Receipts will be backed up once there is room.',
  },
  drive_disconnected: {
    tr: () => 'Google Drive bağlantısı kesildi. Ayarlar’dan yeniden bağlayın.',
    en: () => 'Google Drive was disconnected. Connect it again in Settings.',
  },
  drive_folder_lost: {
    tr: () => 'Drive’daki yedek klasörü silinmiş. Fişler yeni bir klasöre yedekleniyor.',
    en: () => 'The backup folder in Drive was deleted. Receipts are being backed up to a new one.',
  },
};

/** A notification as a device shows it, whether it came by remote push or with a sync. */
export interface PushMessage {
  /** The notification's own, so that a second copy replaces the first. */
  id: string;
  title: string;
  body: string;
  /** What a tap needs. `subjectId` is empty where there is none, since FCM carries only text. */
  data: { notificationId: string; event: NotificationEvent; projectId: string; subjectId: string };
}

export function pushMessage(notification: Omit<Notification, 'createdAt' | 'read'>, language: Language): PushMessage {
  const { id, event, projectId, projectName, subjectId, actorName } = notification;
  return {
    id,
    title: projectName,
    body: SENTENCES[event][language](actorName),
    data: { notificationId: id, event, projectId, subjectId: subjectId ?? '' },
  };
}
