import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement, type RefObject } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useHost } from '../host';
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
  /** When it changes, as with a new filter or order, the list goes back to its top. */
  resetKey?: string;
  ref?: RefObject<ListRef<Item> | null>;
}

const Hairline = () => <Divider />;

/** Draws only the rows in sight. It goes in a `Screen` whose layout is `list`. */
export function List<Item>(props: ListProps<Item>) {
  const [first] = props.items;
  if (first !== undefined) return <Rows {...props} name={props.keyOf(first)} />;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.fill}>
      {props.header}
      {props.empty}
    </ScrollView>
  );
}

/** Its place is kept under its first row's key, so a list with something new at its top opens there. */
function Rows<Item>({
  name,
  items,
  keyOf,
  renderItem,
  kindOf,
  header,
  footer,
  resetKey,
  ref,
}: ListProps<Item> & { name: string }) {
  const { scrolls } = useHost();
  const [startAt] = useState(() => Math.min(scrolls.get(name) ?? 0, items.length - 1));
  const ownRef = useRef<ListRef<Item>>(null);
  const list = ref ?? ownRef;
  const shownKey = useRef(resetKey);

  useEffect(() => {
    if (shownKey.current !== resetKey) list.current?.scrollToTop();
    shownKey.current = resetKey;
  }, [list, resetKey]);

  return (
    <FlashList
      ref={list}
      data={items}
      keyExtractor={keyOf}
      getItemType={kindOf}
      renderItem={({ item, index }) => renderItem(item, index)}
      ItemSeparatorComponent={Hairline}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      initialScrollIndex={startAt > 0 ? startAt : undefined}
      onScroll={() => scrolls.set(name, list.current?.getFirstVisibleIndex() ?? 0)}
      // Left on, it would keep a row that was just saved at the top out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.end}
    />
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 }, end: { paddingBottom: 24 } });
