import type { Expense } from '@set-defteri/domain/books';
import type { Flag } from '@set-defteri/domain/review';
import Copy from 'lucide-react-native/icons/copy';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileClock from 'lucide-react-native/icons/file-clock';
import FileText from 'lucide-react-native/icons/file-text';
import FileX from 'lucide-react-native/icons/file-x';
import Gauge from 'lucide-react-native/icons/gauge';
import ImageOff from 'lucide-react-native/icons/image-off';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Percent from 'lucide-react-native/icons/percent';
import { defineStrings, useFormat, useStrings } from '../../core/i18n';
import { useOpenProject } from '../../core/shell';
import { Banner, type Glyph } from '../../ui';
import { TwinBanner } from '../duplicates/duplicate-warning';
import { useFieldTexts } from '../expenses/field-texts';
import type { UsualReason } from '../expenses/use-rejection-reason';

const strings = defineStrings({
  tr: {
    duplicate: 'Mükerrer olabilir',
    amount_changed: 'Tutar değiştirilmiş',
    amount_changed_why: 'Fişten {{scanned}} okunmuş, {{amount}} girilmiş.',
    no_document: 'Belgesiz',
    no_document_why: 'Bu harcamanın fişi ya da faturası yok.',
    no_picture: 'Belge eklenmemiş',
    no_picture_why: 'Fotoğrafı yok; kâğıdıyla karşılaştırın.',
    picture_awaited: 'Fotoğraf bekleniyor',
    picture_awaited_why: 'Çekildiği cihazdan henüz yüklenmedi.',
    invoice_needed: 'Fatura gerekiyor',
    invoice_needed_why: '{{from}} ve üzerinde fiş yetmez.',
    invoice_awaited: 'Fatura bekleniyor',
    invoice_awaited_why: 'Bilgi fişinin mali değeri yok; faturasını isteyin.',
    odd_vat_rate: 'Olağan dışı KDV oranı',
    odd_vat_rate_why: '{{rates}} girilmiş; o günün oranlarına uymuyor.',
    over_budget: 'Kategori bütçesi aşıldı',
    over_budget_why: '{{category}}: {{spent}} harcandı, bütçesi {{budget}}.',
  },
  en: {
    duplicate: 'Possible duplicate',
    amount_changed: 'Amount changed',
    amount_changed_why: 'The scan read {{scanned}}, and {{amount}} was entered.',
    no_document: 'No document',
    no_document_why: 'This expense has no receipt or invoice.',
    no_picture: 'No document attached',
    no_picture_why: 'There is no photo, so check it against the paper.',
    picture_awaited: 'Photo awaited',
    picture_awaited_why: 'The device that took it has yet to upload it.',
    invoice_needed: 'Invoice needed',
    invoice_needed_why: 'From {{from}} up, a till receipt is not enough.',
    invoice_awaited: 'Invoice awaited',
    invoice_awaited_why: 'An info slip is no tax document. Ask for its invoice.',
    odd_vat_rate: 'Unusual VAT rate',
    odd_vat_rate_why: '{{rates}} does not match the rates of that day.',
    over_budget: 'Category over budget',
    over_budget_why: '{{category}}: {{spent}} spent of {{budget}}.',
  },
});

/** `reason` is what a rejection starts from. */
export const FLAG_LOOKS: Record<Flag['kind'], { icon: Glyph; reason?: UsualReason }> = {
  duplicate: { icon: Copy, reason: 'duplicate' },
  amount_changed: { icon: PencilLine, reason: 'wrongAmount' },
  no_document: { icon: FileX },
  no_picture: { icon: ImageOff },
  picture_awaited: { icon: CloudUpload },
  invoice_needed: { icon: FileText, reason: 'needsInvoice' },
  invoice_awaited: { icon: FileClock, reason: 'needsInvoice' },
  odd_vat_rate: { icon: Percent },
  over_budget: { icon: Gauge },
};

export const useFlagName = (): ((kind: Flag['kind']) => string) => useStrings(strings);

export function FlagBanner({ flag, expense }: { flag: Flag; expense: Expense }) {
  const t = useStrings(strings);
  const { money } = useFormat();
  const { amount, category, vatLines } = useFieldTexts(useOpenProject().books)(expense);
  const saying = (message: string) => (
    <Banner tone="warning" icon={FLAG_LOOKS[flag.kind].icon} title={t(flag.kind)} message={message} />
  );

  switch (flag.kind) {
    case 'duplicate':
      return <TwinBanner {...flag} />;
    case 'amount_changed':
      return saying(t('amount_changed_why', { scanned: money(flag.scanned), amount }));
    case 'invoice_needed':
      return saying(t('invoice_needed_why', { from: money(flag.from) }));
    case 'odd_vat_rate':
      return saying(t('odd_vat_rate_why', { rates: vatLines }));
    case 'over_budget':
      return saying(t('over_budget_why', { category, spent: money(flag.spent), budget: money(flag.budget) }));
    default:
      return saying(t(`${flag.kind}_why`));
  }
}
