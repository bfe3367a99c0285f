import { signed, type Books } from '@set-defteri/domain/books';
import type { Intent } from '@set-defteri/domain/commands';
import type { SaveExpense } from '@set-defteri/domain/expenses';
import type { Kurus } from '@set-defteri/domain/money';
import { CurrencyContext, useFormat, useStrings, useWording } from '../../core/i18n';
import { useProject, useServices, type RefusedEntry } from '../../core/services';
import { useNavigation } from '../../core/shell';
import { Banner, Button, Columns, Fold, Group, ListRow, Money, orThrow, Stack, Text, useFeedback } from '../../ui';
import { FieldFacts } from '../expenses/detail';
import { AttachedPicture } from '../expenses/receipt/receipt-picture';
import { strings } from './strings';

interface Gist {
  title: string;
  about?: string;
  amount?: Kurus;
}

function useGist(intent: Intent, books: Books | undefined): Gist {
  const t = useStrings(strings);
  switch (intent.type) {
    case 'expense.save': {
      const { fields, baseRevision } = intent;
      const title = t(baseRevision ? 'editedExpense' : 'newExpense');
      return { title, about: fields.merchant, amount: signed(fields, fields.amount) };
    }
    case 'expense.delete': {
      const expense = books?.expenses.get(intent.expenseId);
      return { title: t(intent.type), about: expense?.merchant, amount: expense?.amount };
    }
    case 'advance.request':
      return { title: t(intent.type), about: intent.reason, amount: intent.amount };
    case 'advance.delete':
      return { title: t(intent.type), amount: books?.advances.get(intent.advanceId)?.amount };
    case 'advance.give':
    case 'advance.handOver':
      return {
        title: t(intent.type),
        about: books?.memberships.get(intent.toMembershipId)?.name,
        amount: intent.amount,
      };
    case 'project.create':
      return { title: t(intent.type), about: intent.settings.name };
    default:
      return { title: t('other') };
  }
}

function Entered({ projectId, intent, books }: { projectId: string; intent: SaveExpense; books: Books | undefined }) {
  const t = useStrings(strings);
  const { fields, membershipId, expenseId } = intent;
  const { receipt } = fields;
  return (
    <Fold title={t(receipt ? 'enteredWithPhoto' : 'entered')}>
      {receipt && <AttachedPicture {...{ projectId, receipt }} expense={books?.expenses.get(expenseId)} height={280} />}
      <FieldFacts {...{ fields, membershipId, books }} />
    </Fold>
  );
}

/** What was entered, why it was refused, and the ways on. */
export function RefusedCard({ entry: { command, problem } }: { entry: RefusedEntry }) {
  const t = useStrings(strings);
  const word = useWording();
  const format = useFormat();
  const { workspace } = useServices();
  const { push } = useNavigation();
  const { confirm, toast } = useFeedback();
  const { id: commandId, projectId, intent, madeAt } = command;
  const books = useProject(projectId)?.books;
  const { title, about, amount } = useGist(intent, books);
  const standing = 'expenseId' in intent ? books?.expenses.get(intent.expenseId) : undefined;
  const canCorrect =
    intent.type === 'expense.save' && books?.project.archived === false && standing?.status !== 'approved';

  async function resend() {
    orThrow(await workspace().resend(commandId));
    toast(t('resent'));
  }

  async function discard() {
    const question = { title: t('discardTitle'), message: t('discardMessage'), action: t('discard'), danger: true };
    if (await confirm(question)) orThrow(await workspace().discard(commandId));
  }

  return (
    <CurrencyContext value={books?.project.currency}>
      <Group>
        <ListRow
          title={about || title}
          detail={about ? title : undefined}
          trailing={amount && <Money amount={amount} />}
        />
        {intent.type === 'expense.save' && <Entered {...{ projectId, intent, books }} />}
        {standing && (
          <ListRow
            title={t('present')}
            chevron
            onPress={() => push({ name: 'expense', projectId, expenseId: standing.id })}
          />
        )}
        <Stack gap={12} pad={16}>
          <Text variant="caption">{[books?.project.name ?? t('leftProject'), format.instant(madeAt)].join(' · ')}</Text>
          <Banner tone="warning" message={word(problem)} />
          {canCorrect && (
            <Button
              kind="primary"
              label={t('correct')}
              onPress={() => push({ name: 'correctEntry', projectId, commandId })}
            />
          )}
          <Columns shares={[2, 3]} align="center">
            <Button kind="danger" label={t('discard')} onPress={discard} />
            <Button label={t('resend')} onPress={resend} />
          </Columns>
        </Stack>
      </Group>
    </CurrencyContext>
  );
}
