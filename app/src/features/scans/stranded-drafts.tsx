import { RECEIPT_FILE_TYPES } from '@set-defteri/domain/receipts';
import Trash from 'lucide-react-native/icons/trash';
import { defineStrings, useFormat, useStrings } from '../../core/i18n';
import { SECTION_ICONS } from '../../core/shell';
import { Button, Fold, Group, Section } from '../../ui';
import { DraftPicture } from './draft-picture';
import type { Draft } from './drafts/draft';
import { useStrandedDrafts } from './drafts/use-drafts';
import { strings as reviewStrings } from './review/strings';
import { useDiscard } from './review/use-discard';
import { standingStrings } from './standing';

const strings = defineStrings({
  tr: {
    title: 'Projesi kalmayan fişler',
    why: 'Bunları artık içinde olmadığınız bir proje için taradınız. Projeye dönerseniz onaylayabilirsiniz.',
  },
  en: {
    title: 'Receipts without a project',
    why: 'You scanned these for a project that you are no longer in. If you rejoin it, you can confirm them.',
  },
});

function StrandedDraft({ draft, number }: { draft: Draft; number: number }) {
  const t = useStrings(reviewStrings);
  const name = useStrings(standingStrings);
  const { instant } = useFormat();
  const discard = useDiscard();
  const merchant = draft.state === 'ready' && draft.reading.merchant;
  return (
    <Fold icon={SECTION_ICONS.scan} title={merchant || name('numbered', { number })} detail={instant(draft.createdAt)}>
      {RECEIPT_FILE_TYPES[draft.receipt.mediaType].drawable && <DraftPicture draft={draft} height={280} />}
      <Button kind="danger" icon={Trash} label={t('discard')} onPress={() => discard(draft)} />
    </Fold>
  );
}

/** The drafts that no project's screens can show any more. */
export function StrandedDrafts() {
  const t = useStrings(strings);
  const drafts = useStrandedDrafts();
  if (drafts.length === 0) return null;
  return (
    <Section title={t('title')} hint={t('why')}>
      <Group>
        {drafts.map((draft, index) => (
          <StrandedDraft key={draft.id} draft={draft} number={index + 1} />
        ))}
      </Group>
    </Section>
  );
}
