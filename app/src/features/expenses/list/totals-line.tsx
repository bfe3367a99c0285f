import type { Summary } from '@set-defteri/domain/expenses';
import { useFormat, useStrings } from '../../../core/i18n';
import { Money, Row, Stack, Text } from '../../../ui';
import { useRateName } from '../filter-names';
import { strings } from './strings';

/** How many rows there are, and what they add up to. */
export function TotalsLine({ count, uncounted, spent, vat, vatRate }: Summary & { vatRate?: string }) {
  const t = useStrings(strings);
  const rateName = useRateName();
  const amount = useFormat().money(vat);
  return (
    <Row role="status" aria-label={t('total')} gap={12} align="start">
      <Stack grow>
        <Text variant="strong">{t('count', { count })}</Text>
        {uncounted > 0 && <Text variant="caption">{t('uncounted', { count: uncounted })}</Text>}
      </Stack>
      <Stack align="end">
        <Money amount={spent} />
        <Text variant="caption">{vatRate ? [rateName(vatRate), amount].join(' ') : t('vat', { amount })}</Text>
      </Stack>
    </Row>
  );
}
