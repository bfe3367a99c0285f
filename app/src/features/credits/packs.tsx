import { CREDIT_PACKS, packOf } from '@set-defteri/domain/credits';
import type { Store } from '@set-defteri/domain/purchases';
import { useMutation, useQuery } from '@tanstack/react-query';
import Clock from 'lucide-react-native/icons/clock';
import Coins from 'lucide-react-native/icons/coins';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';
import { useStrings, useWording } from '../../core/i18n';
import { useServices, useUser } from '../../core/services';
import { usePorts } from '../../core/shell';
import type { Purchases } from '../../ports/purchases';
import { Banner, Button, Group, ListRow, LoadingState, Section, Text, useColors, useFeedback } from '../../ui';
import { strings } from './strings';
import { tillOf } from './till';

/** Purchases that are paid for and have brought no credits, yet or at all. */
function OpenPurchases() {
  const t = useStrings(strings);
  const word = useWording();
  return Object.values(useStore(tillOf(useServices()).redemptions)).map(
    ({ purchase: { proof, productId }, result }) => {
      if (result?.fault) return <Banner key={proof} tone="danger" message={word(result.fault)} />;
      if (result && result.state !== 'pending') return null;
      const title = t('verifying', { count: packOf(productId)?.credits ?? 0 });
      return <Banner key={proof} icon={Clock} title={title} message={t('verifyingMessage')} />;
    },
  );
}

function Shop({ purchases, userId }: { purchases: Purchases; userId: string }) {
  const t = useStrings(strings);
  const word = useWording();
  const { accent } = useColors();
  const till = tillOf(useServices());
  const awaitsPayment = useStore(till.unpaid, (products) => Object.values(products).includes(true));
  const { toast, showFailure } = useFeedback();
  const prices = useQuery({
    queryKey: ['store prices'],
    queryFn: () => purchases.prices(CREDIT_PACKS.map(({ productId }) => productId)),
  });
  const buying = useMutation({
    async mutationFn(productId: string) {
      const outcome = await purchases.buy(productId, userId);
      const result = outcome.state === 'paid' ? await till.take(outcome.purchase) : null;
      if (result?.state === 'granted') toast(t('granted', { count: result.credits }));
      if (outcome.state === 'pending') till.unpaid.setState({ [productId]: true });
    },
    onError: () => showFailure('store_failed'),
  });

  const onSale = CREDIT_PACKS.flatMap((pack) => {
    const price = prices.data?.[pack.productId];
    return price ? [{ ...pack, price }] : [];
  });
  if (prices.isPending) return <LoadingState />;
  if (onSale.length === 0) {
    return (
      <Banner tone="warning" message={word('store_failed')}>
        <Button label={t('retry')} onPress={() => prices.refetch()} />
      </Banner>
    );
  }
  return (
    <>
      <Group>
        {onSale.map(({ productId, credits: count, price }) => (
          <ListRow
            key={productId}
            aria-label={t('buy', { count, price })}
            icon={Coins}
            tone="accent"
            title={t('credits', { count })}
            detail={t('reports', { count })}
            trailing={
              buying.isPending && buying.variables === productId ? (
                <ActivityIndicator aria-hidden color={accent} />
              ) : (
                <Text variant="figure" tone="accent">
                  {price}
                </Text>
              )
            }
            chevron
            onPress={() => buying.isPending || buying.mutate(productId)}
          />
        ))}
      </Group>
      {awaitsPayment && <Banner icon={Clock} title={t('awaitingPayment')} message={t('awaitingPaymentMessage')} />}
    </>
  );
}

/** `stores` are those whose purchases the server can verify. */
export function Packs({ stores }: { stores: Store[] }) {
  const t = useStrings(strings);
  const word = useWording();
  const user = useUser();
  const { purchases } = usePorts();
  const isOn = purchases ? stores.includes(purchases.store) : stores.length > 0;
  if (!user) return null;
  return (
    <Section title={t('packs')}>
      {!isOn && <Banner tone="muted" message={word('store_off')} />}
      {isOn && !purchases && <Banner icon={Smartphone} title={t('inPhoneApp')} message={t('inPhoneAppMessage')} />}
      {isOn && purchases && <Shop purchases={purchases} userId={user.id} />}
      <OpenPurchases />
    </Section>
  );
}
