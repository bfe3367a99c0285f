import { useStrings } from '../../core/i18n';
import { useOpenProject } from '../../core/shell';
import { ProgressBar, Stack, Text } from '../../ui';
import type { Deed } from './sitting';
import { strings } from './strings';

/** How far a verdict on many has got. */
export function BulkProgress({ deed: { expenses } }: { deed: Deed }) {
  const t = useStrings(strings);
  const { books } = useOpenProject();
  const done = expenses.filter(({ id, revision }) => books.expenses.get(id)?.revision !== revision).length;
  const progress = { done, total: expenses.length };
  return (
    <Stack gap={4}>
      <Text variant="caption">{t('progress', progress)}</Text>
      <ProgressBar label={t('sending')} {...progress} />
    </Stack>
  );
}
