import type { CommonFailure } from '@set-defteri/domain/api';
import type { Refusal } from '@set-defteri/domain/books';
import type { MoneyProblem } from '@set-defteri/domain/money';
import type { ReceiptFailure } from '@set-defteri/domain/receipts';
import type { Unreadable } from '@set-defteri/domain/scans';
import type { Codes } from './wording';

type DeviceFailure = 'offline' | 'storage_full' | 'app_outdated' | 'server_restored' | 'photo_refused' | 'unexpected';

type SchemaCode =
  | 'invalid'
  | 'choose_one'
  | 'too_long'
  | 'email_invalid'
  | 'password_too_short'
  | 'date_unreadable'
  | 'amount_not_positive'
  | 'budget_too_large'
  | 'too_many_commands';

type Code = Exclude<CommonFailure, Refusal> | DeviceFailure | SchemaCode | MoneyProblem | ReceiptFailure | Unreadable;

export const FAILURES: Codes<Code> = {
  request_invalid: {
    tr: 'Bazı bilgiler geçersiz. Kontrol edip yeniden deneyin.',
    en: 'Some details are not valid. Check them and try again.',
  },
  request_too_large: {
    tr: 'Bu, gönderilemeyecek kadar büyük. Daha küçük bir dosya seçin.',
    en: 'That is too large to send. Choose a smaller file.',
  },
  session_expired: {
    tr: 'Oturumunuz sona erdi. Yeniden giriş yapın; kayıtlarınız duruyor.',
    en: 'Your session has ended. Sign in again; your entries are safe.',
  },
  server_error: {
    tr: 'Sunucuda bir sorun çıktı. Biraz sonra yeniden deneyin.',
    en: 'The server had a problem. Try again in a moment.',
  },
  offline: {
    tr: 'Bunun için bağlantı gerekiyor. İnternete bağlanıp yeniden deneyin.',
    en: 'This needs a connection. Get online and try again.',
  },
  storage_full: {
    tr: 'Cihazda yer kalmadığı için kaydedilemedi. Yer açıp yeniden kaydedin.',
    en: 'This device is out of space, so nothing was saved. Free some up and save again.',
  },
  app_outdated: {
    tr: 'Bu cihazdaki kayıtlar daha yeni bir sürüme ait. Uygulamayı güncelleyin ya da sayfayı yenileyin.',
    en: 'A newer version wrote the entries on this device. Update the app or reload the page.',
  },
  server_restored: {
    tr: 'Sunucu yedekten geri yüklendi ve bu kayıt yedekte yoktu. Yeniden gönderin.',
    en: 'The server was restored from a backup that lacks this entry. Send it again.',
  },
  photo_refused: {
    tr: 'Harcama kaydedildi ama fotoğrafı yüklenemedi. Fotoğrafı yeniden ekleyin.',
    en: 'The expense is saved, but its photo was not accepted. Attach the photo again.',
  },
  unexpected: {
    tr: 'Beklenmeyen bir sorun çıktı. Yeniden deneyin.',
    en: 'Something unexpected went wrong. Try again.',
  },
  invalid: { tr: 'Bu değer geçersiz. Kontrol edin.', en: 'This is not valid. Check it.' },
  required: { tr: 'Bu alanı doldurun.', en: 'Fill in this field.' },
  choose_one: { tr: 'Birini seçin.', en: 'Choose one.' },
  too_long: { tr: 'Bu çok uzun. Biraz kısaltın.', en: 'This is too long. Shorten it.' },
  email_invalid: { tr: 'Adresi ad@ornek.com biçiminde yazın.', en: 'Write the address like name@example.com.' },
  password_too_short: { tr: 'En az 8 karakter kullanın.', en: 'Use at least 8 characters.' },
  date_unreadable: {
    tr: 'Tarihi gün.ay.yıl olarak yazın: 15.05.2026.',
    en: 'Write the date as day.month.year: 15.05.2026.',
  },
  amount_unreadable: { tr: 'Tutarı rakamla yazın: 1.250,50.', en: 'Write the amount in figures: 1,250.50.' },
  amount_ambiguous: {
    tr: 'Bu tutar iki türlü okunabilir. Binlik ayırmadan yazın: 1250 ya da 1,25.',
    en: 'This can be read two ways. Write it with no thousands mark: 1250 or 1.25.',
  },
  amount_not_positive: { tr: 'Sıfırdan büyük bir tutar yazın.', en: 'Enter an amount greater than zero.' },
  amount_too_large: {
    tr: 'Tutar en çok 10.000.000 olabilir. Rakamları kontrol edin.',
    en: 'An amount can be 10,000,000 at most. Check the digits.',
  },
  budget_too_large: {
    tr: 'Bütçe en çok 100 milyar olabilir. Rakamları kontrol edin.',
    en: 'A budget can be 100 billion at most. Check the digits.',
  },
  too_many_commands: {
    tr: 'Bir seferde en çok 500 kayıt gönderilir. Daha azını seçin.',
    en: 'At most 500 entries go at once. Select fewer.',
  },
  receipt_replaced: {
    tr: 'Bu harcamanın fişi değiştirilmiş. Harcamayı yeniden açın.',
    en: 'This expense has another receipt now. Open the expense again.',
  },
  receipt_mismatch: {
    tr: 'Fiş yolda bozuldu. Fotoğrafı yeniden ekleyin.',
    en: 'The receipt was damaged on its way. Attach the photo again.',
  },
  not_a_receipt: {
    tr: 'Bu fotoğrafta fiş bulunamadı. Yeniden çekin ya da elle girin.',
    en: 'No receipt was found in this picture. Take it again or type it in.',
  },
  file_damaged: {
    tr: 'Dosya bozuk, açılamıyor. Başka bir kopyasını deneyin.',
    en: 'The file is damaged and will not open. Try another copy.',
  },
  file_type_unsupported: {
    tr: 'Bu dosya türü okunamıyor. JPEG, PNG, WebP, HEIC ya da PDF seçin.',
    en: 'This kind of file cannot be read. Choose a JPEG, PNG, WebP, HEIC or PDF.',
  },
  file_too_large: {
    tr: 'Dosya 25 MB sınırını aşıyor. Daha küçük bir dosya seçin.',
    en: 'The file is over the 25 MB limit. Choose a smaller one.',
  },
  too_many_pixels: {
    tr: 'Resim 64 megapiksel sınırını aşıyor. Daha düşük çözünürlükte çekin.',
    en: 'The picture is over the 64 megapixel limit. Take it at a lower resolution.',
  },
  too_many_pages: {
    tr: 'PDF 20 sayfa sınırını aşıyor. Yalnızca fatura sayfalarını ekleyin.',
    en: "The PDF is over the 20 page limit. Attach only the invoice's pages.",
  },
};
