import { SUM_NAMES, type Statement, type Sum } from '@set-defteri/domain/closings';
import { useFormat, useStrings } from '../../core/i18n';
import { Fact, Group, Money, Stack, Text } from '../../ui';
import { strings } from './strings';

/** A statement's arithmetic, which adds up from top to bottom. */
export function Sums({ sums, statement: { spent } }: { sums: Sum[]; statement: Statement }) {
  const t = useStrings(strings);
  const { language, money } = useFormat();
  return (
    <Stack gap={8}>
      <Group>
        {sums.map(({ name, amount, isTotal }) => (
          <Fact key={name} label={SUM_NAMES[name][language]} strong={isTotal}>
            <Stack style={{ marginLeft: 'auto' }}>
              <Money testID={`sum-${name}`} variant={isTotal ? 'figure' : 'digits'} amount={amount} />
            </Stack>
          </Fact>
        ))}
      </Group>
      {spent.company !== 0 && <Text variant="caption">{t('companyPaid', { amount: money(spent.company) })}</Text>}
    </Stack>
  );
}
