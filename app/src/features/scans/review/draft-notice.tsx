import { formatMoney } from '@set-defteri/domain/money';
import { isForeign, type Reading, type ScannedField } from '@set-defteri/domain/scans';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Keyboard from 'lucide-react-native/icons/keyboard';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { ActivityIndicator } from 'react-native';
import { useFormat, useStrings, useWording } from '../../../core/i18n';
import { useOffline } from '../../../core/services';
import { useOpenProject } from '../../../core/shell';
import { Banner, Button, Row, useColors, type Action } from '../../../ui';
import { fieldNames } from '../../expenses/field-names';
import type { Draft } from '../drafts/draft';
import { useScanner } from '../drafts/use-drafts';
import { STANDINGS, standingStrings } from '../standing';
import { strings } from './strings';

/** The two ways on from a failed reading. */
export function FailureChoices({ draft, onType }: { draft: Draft; onType: Action }) {
  const t = useStrings(strings);
  const scanner = useScanner();
  return (
    <Row gap={8} wrap>
      <Button kind="quiet" icon={RotateCw} label={t('retry')} onPress={() => scanner().retry(draft)} />
      <Button kind="quiet" icon={Keyboard} label={t('typeByHand')} onPress={onType} />
    </Row>
  );
}

function ReadingNotice({ reading, unsure }: { reading: Reading; unsure: ScannedField[] }) {
  const t = useStrings(strings);
  const name = useStrings(fieldNames);
  const { language, day, money } = useFormat();
  const { currency } = useOpenProject().project;

  if (isForeign(reading, currency)) {
    const printed =
      reading.amount && t('printed', { amount: formatMoney(reading.amount, language), currency: reading.currency });
    return (
      <Banner
        {...STANDINGS.foreign}
        title={t('foreignTitle', { currency: reading.currency })}
        message={[printed, t('foreign', { currency })].filter(Boolean).join(' ')}
      />
    );
  }
  // A highlighted field may lie below the fold.
  if (unsure.length > 0)
    return (
      <Banner {...STANDINGS.unsure} message={t('check', { fields: unsure.map((field) => name(field)).join(', ') })} />
    );

  // So may these, and nobody should confirm what they have not seen.
  const { date, vatAmount, kind } = reading;
  const facts = [reading.merchant, date && day(date), vatAmount !== null && t('vat', { amount: money(vatAmount) })];
  return (
    <Banner
      {...STANDINGS.ready}
      title={t(kind === 'refund' ? 'readAsRefund' : 'read')}
      message={facts.filter(Boolean).join(' · ')}
    />
  );
}

/** How the reading stands, and what the person can do about it. */
export function DraftNotice({ draft, unsure, onType }: { draft: Draft; unsure: ScannedField[]; onType: Action }) {
  const t = useStrings(strings);
  const standing = useStrings(standingStrings);
  const word = useWording();
  const { accent } = useColors();
  const offline = useOffline();

  if (draft.state === 'ready') return <ReadingNotice reading={draft.reading} unsure={unsure} />;
  if (draft.state === 'failed') {
    const message = [word(draft.problem), draft.retryAt && t('willRetry')].filter(Boolean).join(' ');
    return (
      <Banner tone="danger" title={standing('failed')} message={message}>
        <FailureChoices draft={draft} onType={onType} />
      </Banner>
    );
  }
  if (offline) return <Banner tone="muted" icon={CloudOff} title={t('offlineTitle')} message={t('offlineOne')} />;
  return (
    <Banner
      {...STANDINGS.processing}
      title={t(draft.state === 'queued' ? 'sending' : 'reading')}
      message={t('needNotWait')}
      action={<ActivityIndicator aria-hidden color={accent} />}
    />
  );
}
