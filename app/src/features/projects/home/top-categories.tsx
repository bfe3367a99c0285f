import { categoryLabel } from '@set-defteri/domain/projects';
import { useLanguage, useStrings } from '../../../core/i18n';
import { useNavigation, useOpenProject } from '../../../core/shell';
import { categoryIcon, Group, ListRow, Money, Section } from '../../../ui';
import { AnalyticsLink } from './analytics-link';
import { strings } from './strings';

export function TopCategories({ count }: { count: number }) {
  const t = useStrings(strings);
  const language = useLanguage();
  const { project, totals } = useOpenProject();
  const { push } = useNavigation();
  const top = Object.entries(totals.byCategory)
    .sort(([, a], [, b]) => b - a)
    .slice(0, count);
  if (top.length === 0) return null;

  return (
    <Section title={t('topCategories')} action={<AnalyticsLink />}>
      <Group>
        {top.map(([category, spent]) => (
          <ListRow
            key={category}
            icon={categoryIcon(category)}
            title={categoryLabel(project, category, language)}
            trailing={<Money amount={spent} />}
            onPress={() => push({ name: 'expenses', projectId: project.id, category })}
          />
        ))}
      </Group>
    </Section>
  );
}
