import { signed } from '@set-defteri/domain/books';
import { categoryLabel } from '@set-defteri/domain/projects';
import Trash from 'lucide-react-native/icons/trash';
import { useFormat, useStrings, useWording } from '../../../core/i18n';
import { useNavigation, useOpenProject } from '../../../core/shell';
import { IconButton, ListRow, Money, Row, SIZE, Stack, SwipeRow, Tag, Text, useWide } from '../../../ui';
import { DraftThumbnail } from '../draft-picture';
import type { Draft } from '../drafts/draft';
import { STANDINGS, standingStrings, type Standing } from '../standing';
import { FailureChoices } from './draft-notice';
import { startOf } from './start';
import { strings } from './strings';
import { useDiscard } from './use-discard';

export function DraftRow({ draft, number, standing }: { draft: Draft; number: number; standing: Standing }) {
  const t = useStrings(strings);
  const name = useStrings(standingStrings);
  const word = useWording();
  const format = useFormat();
  const wide = useWide();
  const { project } = useOpenProject();
  const { push } = useNavigation();
  const discard = useDiscard();

  const { merchant, date, category, amount, vatAmount, kind = 'purchase' } = startOf(draft, project.currency);
  const facts = [date && format.day(date), category && categoryLabel(project, category, format.language)];
  const open = () => push({ name: 'scanReview', projectId: project.id, draftId: draft.id });

  return (
    <Stack testID="draft">
      <SwipeRow onDelete={wide ? undefined : () => discard(draft)}>
        <ListRow
          strong
          leading={<DraftThumbnail draft={draft} />}
          title={merchant || name('numbered', { number })}
          detail={draft.state === 'failed' ? word(draft.problem) : facts.filter(Boolean).join(' · ')}
          trailing={
            amount !== undefined && (
              <>
                <Money amount={signed({ kind }, amount)} />
                {vatAmount !== undefined && (
                  <Text variant="caption">{t('vat', { amount: format.money(vatAmount) })}</Text>
                )}
              </>
            )
          }
          after={wide && <IconButton icon={Trash} tone="muted" label={t('discard')} onPress={() => discard(draft)} />}
          onPress={open}
        >
          <Row padY={2}>
            <Tag label={name(standing)} {...STANDINGS[standing]} />
          </Row>
        </ListRow>
      </SwipeRow>
      {draft.state === 'failed' && (
        <Row style={{ paddingLeft: SIZE.gutter + SIZE.row + 4 }}>
          <FailureChoices draft={draft} onType={open} />
        </Row>
      )}
    </Stack>
  );
}
