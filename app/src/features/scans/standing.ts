import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Coins from 'lucide-react-native/icons/coins';
import Copy from 'lucide-react-native/icons/copy';
import ScanLine from 'lucide-react-native/icons/scan-line';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { defineStrings } from '../../core/i18n';
import type { TagProps } from '../../ui';

/** How each state of a draft looks, and each reason why a ready one needs a look. */
export const STANDINGS = {
  queued: { icon: Clock, tone: 'muted' },
  processing: { icon: ScanLine, tone: 'accent' },
  ready: { icon: Check, tone: 'good' },
  failed: { icon: CircleAlert, tone: 'danger' },
  'certain-duplicate': { icon: Copy, tone: 'warning' },
  'likely-duplicate': { icon: Copy, tone: 'warning' },
  foreign: { icon: Coins, tone: 'warning' },
  unsure: { icon: TriangleAlert, tone: 'warning' },
} satisfies Record<string, Omit<TagProps, 'label'>>;

export type Standing = keyof typeof STANDINGS;

export const standingStrings = defineStrings({
  tr: {
    numbered: '{{number}}. fiş',
    queued: 'Sırada',
    processing: 'Okunuyor',
    ready: 'Hazır',
    failed: 'Okunamadı',
    'certain-duplicate': 'Mükerrer',
    'likely-duplicate': 'Mükerrer olabilir',
    foreign: 'Başka para birimi',
    unsure: 'Kontrol edin',
  },
  en: {
    numbered: 'Receipt {{number}}',
    queued: 'Queued',
    processing: 'Reading',
    ready: 'Ready',
    failed: 'Failed',
    'certain-duplicate': 'Duplicate',
    'likely-duplicate': 'Possible duplicate',
    foreign: 'Other currency',
    unsure: 'Needs a look',
  },
});
