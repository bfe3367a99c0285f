import { isOwner } from '@set-defteri/domain/books';
import { useStrings } from '../../../core/i18n';
import { useExpenses } from '../../../core/services';
import { SECTION_ICONS, useNavigation, useOpenProject } from '../../../core/shell';
import { Button, Group, ListRow, LoadingState, Section } from '../../../ui';
import { ExpenseRow } from '../../expenses/expense-row';
import { strings } from './strings';

export function LatestExpenses({ count }: { count: number }) {
  const t = useStrings(strings);
  const { project, me, complete } = useOpenProject();
  const { switchTo } = useNavigation();
  const latest = useExpenses(project.id).slice(0, count);
  const seeAll = (
    <Button kind="quiet" label={t('seeAll')} onPress={() => switchTo({ name: 'expenses', projectId: project.id })} />
  );
  const none = complete ? (
    <ListRow icon={SECTION_ICONS.expenses} title={t('noExpenses')} detail={t('noExpensesHint')} />
  ) : (
    <LoadingState />
  );

  return (
    <Section title={t(isOwner(me) ? 'latest' : 'yourLatest')} action={latest.length > 0 && seeAll}>
      <Group>
        {latest.length === 0 ? none : latest.map((expense) => <ExpenseRow key={expense.id} expense={expense} />)}
      </Group>
    </Section>
  );
}
