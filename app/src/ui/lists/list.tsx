import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Divider } from '../layout';

export type ListRef<Item> = FlashListRef<Item>;

export interface ListProps<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  /** Rows are recycled, so they keep no state of their own. */
  renderItem: (item: Item, index: number) => ReactElement;
  /** Tells rows of different shapes apart, such as a day's heading from an expense. */
  kindOf?: (item: Item) => string;
  /** Scrolls away with the rows. */
  header?: ReactElement;
  footer?: ReactElement;
  empty: ReactElement;
  ref?: Ref<ListRef<Item>>;
}

const Hairline = () => <Divider />;

/** Draws only the rows in sight. It goes in a `Screen` whose layout is `list`. */
export function List<Item>({ items, keyOf, renderItem, kindOf, header, footer, empty, ref }: ListProps<Item>) {
  if (items.length === 0) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.fill}>
        {header}
        {empty}
      </ScrollView>
    );
  }
  return (
    <FlashList
      ref={ref}
      data={items}
      keyExtractor={keyOf}
      getItemType={kindOf}
      renderItem={({ item, index }) => renderItem(item, index)}
      ItemSeparatorComponent={Hairline}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      // Left on, it would keep a row that was just saved at the top out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.end}
    />
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 }, end: { paddingBottom: 24 } });
