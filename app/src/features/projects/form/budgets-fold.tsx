import { MAX_BUDGET } from '@set-defteri/domain/books';
import { parseMoney, subtract, sumOf, ZERO } from '@set-defteri/domain/money';
import { categoryLabel, offeredCategories } from '@set-defteri/domain/projects';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import { useFormState, useWatch } from 'react-hook-form';
import { useFormat, useStrings } from '../../../core/i18n';
import { Banner, Fold, FormMoney } from '../../../ui';
import { strings } from './strings';
import { named, type ProjectForm } from './values';

export function BudgetsFold({ form }: { form: ProjectForm }) {
  const t = useStrings(strings);
  const { language, money } = useFormat();
  const { control } = form;
  const { errors } = useFormState({ control, name: 'categoryBudgets' });
  const [total, budgets, custom] = useWatch({ control, name: ['totalBudget', 'categoryBudgets', 'customCategories'] });
  const lists = { customCategories: named(custom) };
  const categories = offeredCategories(lists);

  function amountOf(typed = '') {
    const parsed = parseMoney(typed, language);
    return parsed.ok && parsed.amount <= MAX_BUDGET ? parsed.amount : ZERO;
  }
  const allotted = sumOf(categories, (key) => amountOf(budgets[key]));
  const excess = subtract(allotted, amountOf(total) || allotted);

  return (
    <Fold
      icon={ChartPie}
      title={t('categoryBudgets')}
      detail={allotted > 0 ? t('allotted', { amount: money(allotted) }) : t('categoryBudgetsHint')}
      forceOpen={'categoryBudgets' in errors}
    >
      {categories.map((key) => (
        <FormMoney key={key} form={form} name={`categoryBudgets.${key}`} label={categoryLabel(lists, key, language)} />
      ))}
      {excess > 0 && <Banner tone="warning" message={t('overAllotted', { amount: money(excess) })} />}
    </Fold>
  );
}
