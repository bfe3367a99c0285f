import { categoryBudgetsOf, type CategoryBudget } from '@set-defteri/domain/analytics';
import { isOwner } from '@set-defteri/domain/books';
import { kurus } from '@set-defteri/domain/money';
import { budgetState, categoryLabel } from '@set-defteri/domain/projects';
import { useFormat, useStrings } from '../../core/i18n';
import { SECTION_ICONS, useNavigation, useOpenProject } from '../../core/shell';
import {
  BUDGET_TONES,
  categoryIcon,
  Group,
  Icon,
  ListRow,
  Meter,
  Money,
  Row,
  Section,
  Stack,
  Text,
  Touchable,
} from '../../ui';
import { strings } from './strings';
import { useOpenBehind } from './use-open-behind';

function BudgetLine({ category, amount, budget }: CategoryBudget) {
  const t = useStrings(strings);
  const { language, money } = useFormat();
  const name = categoryLabel(useOpenProject().project, category, language);
  const state = budgetState(amount, budget);
  return (
    <Stack gap={4} padX={16} padY={12}>
      <Row gap={8}>
        <Icon icon={categoryIcon(category)} size={18} tone="muted" />
        <Text variant="strong" lines={2} grow>
          {name}
        </Text>
        <Money amount={amount} />
      </Row>
      <Meter label={t('budgetUsed')} spent={amount} budget={budget} tickHeight={8} />
      <Row justify="between" wrap style={{ columnGap: 12 }}>
        <Text variant="caption" tone={state === 'normal' ? 'muted' : BUDGET_TONES[state]}>
          {t(state === 'red' ? 'over' : 'left', { amount: money(kurus(Math.abs(budget - amount))) })}
        </Text>
        <Text variant="caption">{t('budget', { amount: money(budget) })}</Text>
      </Row>
    </Stack>
  );
}

/** With `offered`, an owner whose project has none is asked to set some. */
export function CategoryBudgets({ offered }: { offered?: boolean }) {
  const t = useStrings(strings);
  const { project, me, totals } = useOpenProject();
  const { push } = useNavigation();
  const open = useOpenBehind();
  const budgets = categoryBudgetsOf(project, totals);
  const owner = isOwner(me);
  if (budgets.length === 0 && !(offered && owner && !project.archived)) return null;

  return (
    <Section title={t('budgets')} hint={owner ? undefined : t('wholeCrew')}>
      <Group>
        {/* A member's list holds only their own rows, which would not add up to these figures. */}
        {budgets.map((line) =>
          owner ? (
            <Touchable key={line.category} onPress={() => open(line)}>
              <BudgetLine {...line} />
            </Touchable>
          ) : (
            <BudgetLine key={line.category} {...line} />
          ),
        )}
        {budgets.length === 0 && (
          <ListRow
            role="link"
            icon={SECTION_ICONS.editProject}
            title={t('setBudgets')}
            detail={t('setBudgetsHint')}
            chevron
            onPress={() => push({ name: 'editProject', projectId: project.id })}
          />
        )}
      </Group>
    </Section>
  );
}
