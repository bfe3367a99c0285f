import type { Closing } from '@set-defteri/domain/books';
import {
  closingFileName,
  closingSumsOf,
  closingTitle,
  downloadClosing,
  statementClosedBy,
  SUM_NAMES,
} from '@set-defteri/domain/closings';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import Undo from 'lucide-react-native/icons/undo';
import { useMemo } from 'react';
import { useFormat, useLanguage, useStrings } from '../../core/i18n';
import type { Route } from '../../core/routes';
import { useCan, useCommands, useServices } from '../../core/services';
import { useNavigation, useOpenProject, usePorts } from '../../core/shell';
import {
  Banner,
  Button,
  ButtonBar,
  Fact,
  Frame,
  Group,
  Money,
  orThrow,
  Screen,
  SummaryList,
  Text,
  useFeedback,
} from '../../ui';
import { NeedsConnection } from '../advances/needs-connection';
import { NotHere } from '../advances/not-here';
import { useAdvanceTexts } from '../advances/use-advance-texts';
import { WholeBooks } from '../advances/whole-books';
import { History } from '../history';
import { entryLines } from './entry-lines';
import { strings } from './strings';
import { Sums } from './sums';

interface OfClosing {
  closing: Closing;
}

function PdfButtons({ closing }: OfClosing) {
  const t = useStrings(strings);
  const { api } = useServices();
  const { transfers } = usePorts();
  const params = { projectId: useOpenProject().project.id, closingId: closing.id };
  const name = closingFileName(closing, useAdvanceTexts().nameOf(closing.membershipId), useLanguage());
  const fetchTo = (deed: 'save' | 'share') => () =>
    api.download(downloadClosing, { params }, (request) =>
      transfers[deed]({ name, mediaType: 'application/pdf' }, request),
    );
  return (
    <ButtonBar
      buttons={[
        { icon: Share, label: t('share'), onPress: fetchTo('share') },
        { kind: 'primary', icon: Download, label: t('download'), onPress: fetchTo('save') },
      ]}
    />
  );
}

function UndoButton({ closing: { id, membershipId } }: OfClosing) {
  const t = useStrings(strings);
  const projectId = useOpenProject().project.id;
  const can = useCan(projectId);
  const { run } = useCommands(projectId);
  const { back } = useNavigation();
  const { confirm, toast } = useFeedback();
  const intent = { type: 'closing.undo', closingId: id, membershipId } as const;

  async function undo() {
    if (!(await confirm({ title: t('undoTitle'), message: t('undoMessage'), action: t('undoAction'), danger: true })))
      return;
    orThrow(await run(intent));
    toast(t('undoDone'));
    back();
  }
  return can(intent) && <Button icon={Undo} label={t('undo')} onPress={undo} />;
}

function FramedCash({ closing }: OfClosing) {
  const language = useLanguage();
  const direction = closing.cashPaidOut > closing.cashReturned ? 'cashPaidOut' : 'cashReturned';
  return (
    <Frame gap={4} padY={20}>
      <Text variant="label">{SUM_NAMES[direction][language]}</Text>
      <Money variant="hero" amount={closing[direction]} struck={closing.undone} />
    </Frame>
  );
}

function Signed({ closing }: OfClosing) {
  const t = useStrings(strings);
  return (
    <Group>
      <Fact label={t('closedBy')}>{useAdvanceTexts().nameOf(closing.closedByMembershipId)}</Fact>
      <Fact label={t('closedAt')}>{useFormat().instant(closing.closedAt)}</Fact>
    </Group>
  );
}

function PastClosing({ closing }: OfClosing) {
  const t = useStrings(strings);
  const language = useLanguage();
  const { books } = useOpenProject();
  const covered = useMemo(() => statementClosedBy(books, closing), [books, closing]);
  const header = { title: closingTitle(closing, language), subtitle: useAdvanceTexts().nameOf(closing.membershipId) };

  if (closing.undone) {
    return (
      <Screen {...header} layout="form">
        <FramedCash closing={closing} />
        <Banner tone="muted" icon={Undo} message={t('isUndone')} />
        <History subjectId={closing.id} version="undone" />
      </Screen>
    );
  }
  return (
    <Screen {...header} layout="list" footer={<PdfButtons closing={closing} />}>
      <SummaryList lines={entryLines(covered, language)} emptyMessage={t('noEntries')}>
        <FramedCash closing={closing} />
        <NeedsConnection message={t('pdfOffline')} />
        <Sums sums={closingSumsOf(covered, closing)} statement={covered} />
        <Signed closing={closing} />
        <UndoButton closing={closing} />
      </SummaryList>
    </Screen>
  );
}

export default function PastClosingScreen({ closingId }: Route<'pastClosing'>) {
  const title = useStrings(strings)('closing');
  const closing = useOpenProject().books.closings.get(closingId);
  return (
    <WholeBooks title={title}>{closing ? <PastClosing closing={closing} /> : <NotHere title={title} />}</WholeBooks>
  );
}
