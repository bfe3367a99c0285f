import type { Summary } from '@set-defteri/domain/expenses';
import { useFormat, useStrings } from '../../../core/i18n';
import { Money, Row, Stack, Text } from '../../../ui';
import { strings } from './strings';

/** How many rows there are, and what they add up to. */
export function TotalsLine({ count, uncounted, spent, vat }: Summary) {
  const t = useStrings(strings);
  const format = useFormat();
  return (
    <Row role="status" aria-label={t('total')} gap={12} align="start">
      <Stack grow>
        <Text variant="strong">{t('count', { count })}</Text>
        {uncounted > 0 && <Text variant="caption">{t('uncounted', { count: uncounted })}</Text>}
      </Stack>
      <Stack align="end">
        <Money amount={spent} />
        <Text variant="caption">{t('vat', { amount: format.money(vat) })}</Text>
      </Stack>
    </Row>
  );
}
