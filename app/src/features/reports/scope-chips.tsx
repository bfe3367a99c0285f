import type { ReportScope } from '@set-defteri/domain/reports';
import Check from 'lucide-react-native/icons/check';
import { useMemo } from 'react';
import { useStrings } from '../../core/i18n';
import { useOpenProject } from '../../core/shell';
import { Button, Chip, ChipRow, FilterChip, Section } from '../../ui';
import { fieldNames } from '../expenses/field-names';
import { PeriodChip } from '../expenses/list/period-chip';
import { strings as filterStrings } from '../expenses/list/strings';
import { itemOptions, spenderOptions } from '../expenses/options';
import { strings } from './strings';

export function ScopeChips({ scope, onChange }: { scope: ReportScope; onChange: (scope: ReportScope) => void }) {
  const t = useStrings(strings);
  const name = useStrings(fieldNames);
  const filterText = useStrings(filterStrings);
  const { project, books } = useOpenProject();
  const spenders = useMemo(() => spenderOptions(books), [books]);
  const choices = [
    ['membershipId', 'everyone', spenders],
    ['episodeId', 'allEpisodes', itemOptions(project.episodes)],
    ['departmentId', 'allDepartments', itemOptions(project.departments)],
  ] as const;
  const isNarrowed = Object.values(scope).some(Boolean);

  return (
    <Section
      title={t('scope')}
      hint={t('everythingHint')}
      action={isNarrowed && <Button kind="quiet" label={t('clear')} onPress={() => onChange({})} />}
    >
      <ChipRow>
        <PeriodChip from={scope.from} to={scope.to} onChange={(period) => onChange({ ...scope, ...period })} />
        {choices.map(
          ([field, all, options]) =>
            options.length > 0 && (
              <FilterChip
                key={field}
                label={name(field)}
                allLabel={filterText(all)}
                options={options}
                value={scope[field]}
                onChange={(id) => onChange({ ...scope, [field]: id })}
              />
            ),
        )}
        <Chip
          role="checkbox"
          aria-checked={!!scope.approvedOnly}
          selected={scope.approvedOnly}
          icon={scope.approvedOnly ? Check : undefined}
          label={t('approvedOnly')}
          onPress={() => onChange({ ...scope, approvedOnly: !scope.approvedOnly })}
        />
      </ChipRow>
    </Section>
  );
}
