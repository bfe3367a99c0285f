import { signed } from '@set-defteri/domain/books';
import type { Queued } from '@set-defteri/domain/review';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useStrings } from '../../core/i18n';
import { useOpenProject } from '../../core/shell';
import { Banner, Frame, Money, SIZE, Stack, Text, useWide } from '../../ui';
import { ExpenseFacts } from '../expenses/detail';
import { useFieldTexts } from '../expenses/field-texts';
import { ReceiptPicture } from '../expenses/receipt/receipt-picture';
import { FlagBanner } from './flags';
import { strings } from './strings';

/** One expense against its picture. Like a camera's focus, its frame lights up once it can be judged. */
export function UnderReview({ expense, flags, isSeen }: Queued & { isSeen: boolean }) {
  const t = useStrings(strings);
  const wide = useWide();
  const { height } = useWindowDimensions();
  const { books, pendingIds } = useOpenProject();
  const texts = useFieldTexts(books)(expense);
  const picture = (
    <ReceiptPicture receipt={expense.receipt} expenseId={expense.id} height={wide ? undefined : height / 2} />
  );

  return (
    <>
      {wide && <Stack grow>{picture}</Stack>}
      <ScrollView
        key={expense.id}
        tabIndex={0}
        style={wide && styles.beside}
        contentContainerStyle={[styles.content, !wide && styles.inset]}
      >
        <Frame
          testID="under-review"
          aria-busy={!isSeen}
          tone={isSeen ? 'accent' : 'muted'}
          gap={2}
          padY={12}
          align="center"
        >
          <Money variant="hero" amount={signed(expense, expense.amount)} />
          <Text variant="strong" heading={2} align="center" lines={2}>
            {texts.merchant || texts.category}
          </Text>
          <Text variant="caption" align="center">
            {[texts.date, books.memberships.get(expense.membershipId)?.name].join(' · ')}
          </Text>
        </Frame>
        {flags.map((flag) => (
          <FlagBanner key={flag.kind} flag={flag} expense={expense} />
        ))}
        {pendingIds.has(expense.id) && <Banner tone="muted" message={t('unsent')} />}
        {!wide && expense.receipt && picture}
        <ExpenseFacts expense={expense} except={['merchant', 'membershipId', 'date']} />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  beside: { flex: 1, maxWidth: 440 },
  content: { gap: 12 },
  inset: { paddingHorizontal: SIZE.gutter, paddingBottom: 16 },
});
