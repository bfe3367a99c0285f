import type { Refusal } from '@set-defteri/domain/books';
import type { Codes } from './wording';

export const REFUSALS: Codes<Refusal> = {
  command_invalid: {
    tr: 'Sunucu bu kaydı okuyamadı. Uygulamayı güncelleyip yeniden gönderin.',
    en: 'The server could not read this entry. Update the app and send it again.',
  },
  not_found: {
    tr: 'Bu kayıt artık yok. Listeye dönüp güncel hâline bakın.',
    en: 'This no longer exists. Go back to the list to see what is there now.',
  },
  not_a_member: {
    tr: 'Artık bu projede değilsiniz. Proje sahibinden sizi yeniden davet etmesini isteyin.',
    en: 'You are no longer in this project. Ask an owner to invite you again.',
  },
  not_allowed: {
    tr: 'Buna yetkiniz yok. Proje sahibine başvurun.',
    en: 'You are not allowed to do this. Ask an owner of the project.',
  },
  already_exists: {
    tr: 'Bu zaten kaydedilmiş. Listeden kontrol edin.',
    en: 'This has already been saved. Check the list.',
  },
  wrong_state: {
    tr: 'Bu kaydın durumu değişmiş. Güncel hâline bakıp yeniden deneyin.',
    en: 'This has moved on since you saw it. Check where it stands and try again.',
  },
  project_archived: {
    tr: 'Proje arşivde. Değişiklik için proje sahibinin arşivden çıkarması gerekiyor.',
    en: 'The project is archived. An owner must restore it before anything can change.',
  },
  currency_locked: {
    tr: 'İlk kayıttan sonra para birimi değişmez. Başka para birimi için yeni proje açın.',
    en: 'The currency is fixed after the first entry. Create a new project for another currency.',
  },
  name_repeated: {
    tr: 'Bu ad listede zaten var. Başka bir ad yazın.',
    en: 'That name is already in the list. Choose another.',
  },
  list_too_long: {
    tr: 'Liste doldu. Yeni eklediklerinizden bazılarını çıkarın.',
    en: 'The list is full. Remove some of what you added.',
  },
  already_invited: {
    tr: 'Bu adres zaten davet edildi. Daveti Ekip ekranından yeniden gönderebilirsiniz.',
    en: 'This address is already invited. You can resend the invitation from Team.',
  },
  address_on_another: {
    tr: 'Bu adres ekip listesindeki başka bir kayda bağlı. Adresi listede arayın ve o kayıttan devam edin.',
    en: 'This address is on another entry in the team list. Search the list for it, and go on from there.',
  },
  already_a_member: {
    tr: 'Bu kişi zaten ekipte. Ekip listesinden bulabilirsiniz.',
    en: 'This person is already in the team. Find them in the team list.',
  },
  email_unproved: {
    tr: 'Önce e-posta adresinizi, size göndereceğimiz kodla doğrulayın.',
    en: 'First confirm your e-mail address with the code that we send you.',
  },
  last_owner: {
    tr: 'Projenin en az bir sahibi olmalı. Önce başka birini proje sahibi yapın.',
    en: 'A project needs an owner. Make someone else an owner first.',
  },
  not_in_crew: {
    tr: 'Bu kişi şu an ekipte değil. Başka birini seçin ya da yeniden davet edin.',
    en: 'This person is not in the team now. Choose someone else or invite them again.',
  },
  date_in_future: {
    tr: 'Tarih en geç yarın olabilir. Fişteki tarihi kontrol edin.',
    en: 'The date can be tomorrow at the latest. Check the date on the receipt.',
  },
  date_too_old: { tr: 'Bu tarih çok eski. Yılı kontrol edin.', en: 'That date is too long ago. Check the year.' },
  vat_out_of_range: {
    tr: 'KDV, tutardan büyük olamaz. İkisini de kontrol edin.',
    en: 'VAT cannot be more than the amount. Check both.',
  },
  vat_lines_mismatch: {
    tr: 'KDV satırları toplamı tutmuyor. Satırları ya da tutarı düzeltin.',
    en: 'The VAT lines do not add up to the total. Correct the lines or the amount.',
  },
  category_unknown: {
    tr: 'Bu kategori projede yok. Başka bir kategori seçin.',
    en: 'The project has no such category. Choose another.',
  },
  episode_unknown: {
    tr: 'Bu bölüm projede yok. Başka bir bölüm seçin.',
    en: 'The project has no such episode. Choose another.',
  },
  department_unknown: {
    tr: 'Bu departman projede yok. Başka bir departman seçin.',
    en: 'The project has no such department. Choose another.',
  },
  expense_locked: {
    tr: 'Onaylanan harcama değiştirilemez. Proje sahibinden yeniden açmasını isteyin.',
    en: 'An approved expense is locked. Ask an owner to reopen it.',
  },
  expense_changed: {
    tr: 'Bu harcama siz bakarken değişti. Güncel hâline bakıp yeniden deneyin.',
    en: 'This expense changed after you saw it. Look at it again and retry.',
  },
  edit_superseded: {
    tr: 'Bu harcamada daha yeni bir düzenleme var. Ona bakıp gerekirse yeniden kaydedin.',
    en: 'This expense has a newer edit. Check it, and save again if need be.',
  },
  advance_not_held: {
    tr: 'Bu avanstan artık harcanamaz. Başka bir ödeme kaynağı seçin.',
    en: 'That advance can no longer be drawn on. Choose another way it was paid.',
  },
  advance_drawn_on: {
    tr: 'Bu avanstan harcama ya da aktarım yapılmış. Önce onları başka kaynağa taşıyın.',
    en: 'Money has been drawn from this advance. Move those entries to another source first.',
  },
  balance_too_low: {
    tr: 'Elinizdeki avans bu tutara yetmiyor. Daha küçük bir tutar yazın.',
    en: 'You do not hold that much. Enter a smaller amount.',
  },
  covered_by_closing: {
    tr: 'Bu kayıt bir avans kapamasına dahil. Önce kapamayı geri alın.',
    en: 'A closing covers this entry. Undo the closing first.',
  },
  statement_changed: {
    tr: 'Hesap siz bakarken değişti. Yeni rakamları kontrol edip yeniden kapatın.',
    en: 'The statement changed after you saw it. Check the new figures and close again.',
  },
  nothing_to_close: {
    tr: 'Kapatılacak bir şey yok. Önce bekleyen harcamaları onaylayın.',
    en: 'There is nothing to close. Approve the waiting expenses first.',
  },
  closing_not_latest: {
    tr: 'Yalnızca son kapama geri alınabilir. Önce daha yeni olanı geri alın.',
    en: 'Only the latest closing can be undone. Undo the newer one first.',
  },
  rate_limited: {
    tr: 'Çok fazla deneme yapıldı. Bir süre sonra yeniden deneyin.',
    en: 'Too many attempts. Wait a while and try again.',
  },
};
