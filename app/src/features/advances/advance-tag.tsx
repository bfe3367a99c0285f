import type { Advance } from '@set-defteri/domain/books';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Send from 'lucide-react-native/icons/send';
import X from 'lucide-react-native/icons/x';
import { defineStrings, useStrings } from '../../core/i18n';
import { useOpenProject } from '../../core/shell';
import { Tag } from '../../ui';

const strings = defineStrings({
  tr: {
    queued: 'İletilecek',
    requested: 'Onay bekliyor',
    approved: 'Onaylandı',
    rejected: 'Reddedildi',
    sent: 'Teyit bekliyor',
    received: 'Teslim alındı',
    declined: 'Geri çevrildi',
    cancelled: 'İptal edildi',
  },
  en: {
    queued: 'Queued',
    requested: 'Requested',
    approved: 'Approved',
    rejected: 'Rejected',
    sent: 'Unconfirmed',
    received: 'Received',
    declined: 'Declined',
    cancelled: 'Cancelled',
  },
});

const LOOKS = {
  queued: { icon: CloudUpload, tone: 'warning' },
  requested: { icon: Clock },
  approved: { icon: Check, tone: 'good' },
  rejected: { icon: X, tone: 'danger' },
  sent: { icon: Send, tone: 'warning' },
  received: { icon: CheckCheck, tone: 'good' },
  declined: { icon: X, tone: 'danger' },
  cancelled: { icon: Ban },
} as const;

export function AdvanceTag({ advance }: { advance: Advance }) {
  const t = useStrings(strings);
  const state = useOpenProject().pendingIds.has(advance.id) ? 'queued' : advance.state;
  return <Tag label={t(state)} {...LOOKS[state]} />;
}
