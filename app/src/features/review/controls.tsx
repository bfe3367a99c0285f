import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useStrings } from '../../core/i18n';
import { useShortcuts } from '../../core/shell';
import { Button, IconButton, Row, Stack, useWide } from '../../ui';
import { strings } from './strings';

/** A move is absent where it cannot be made. */
export type Moves = Record<'previous' | 'next' | 'edit' | 'reject' | 'approve', (() => void) | undefined>;

/** Each of these letters has a key of its own on Turkish Q and F. I and İ, which layouts case differently, are avoided. */
const KEYS: Record<keyof Moves, { shown: string; bound: string[] }> = {
  previous: { shown: '↑', bound: ['ArrowUp', 'ArrowLeft'] },
  next: { shown: '↓', bound: ['ArrowDown', 'ArrowRight'] },
  edit: { shown: 'E', bound: ['e'] },
  reject: { shown: 'R', bound: ['r'] },
  approve: { shown: 'A', bound: ['a'] },
};
const MOVES = Object.keys(KEYS) as (keyof Moves)[];

/** The queue's buttons, and on a desk their keys. The children stand among them on a desk, and above them on a phone. */
export function Controls({ moves, children }: { moves: Moves; children: ReactNode }) {
  const t = useStrings(strings);
  const wide = useWide();
  const button = (move: keyof Moves) => ({ label: t(move), disabled: !moves[move], onPress: () => moves[move]?.() });
  const keyed = (move: keyof Moves) => ({ ...button(move), shortcut: KEYS[move].shown });
  useShortcuts(Object.fromEntries(MOVES.flatMap((move) => KEYS[move].bound.map((key) => [key, button(move).onPress]))));

  const reject = <Button kind="danger" {...keyed('reject')} />;
  const approve = <Button kind="primary" {...keyed('approve')} />;
  if (wide) {
    return (
      <Row gap={8} justify="end" wrap>
        <Button kind="quiet" {...keyed('previous')} />
        <Button kind="quiet" {...keyed('next')} />
        <Stack grow padX={16} style={{ minWidth: 300 }}>
          {children}
        </Stack>
        <Row gap={8}>
          <Button {...keyed('edit')} />
          {reject}
          {approve}
        </Row>
      </Row>
    );
  }
  return (
    <>
      {children}
      <Row gap={8} style={{ marginHorizontal: -8 }}>
        <IconButton icon={ChevronLeft} {...button('previous')} />
        <Stack grow>{reject}</Stack>
        <Stack grow>{approve}</Stack>
        <IconButton icon={ChevronRight} {...button('next')} />
      </Row>
    </>
  );
}
