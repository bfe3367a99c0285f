import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { Icon, type Glyph } from './icon';
import { Stack } from './layout';
import { ListRow } from './lists/list-row';

interface FoldProps {
  title: string;
  /** What lies inside, in a few words. */
  detail?: string;
  icon?: Glyph;
  /** Opens it, as an error inside must. It stays open once the error is mended. */
  forceOpen?: boolean;
  children: ReactNode;
}

/** A row for a `Group` that folds away what most people never need. */
export function Fold({ forceOpen = false, children, ...row }: FoldProps) {
  const [open, setOpen] = useState(forceOpen);
  if (forceOpen && !open) setOpen(true);
  return (
    <>
      <ListRow
        {...row}
        aria-expanded={open}
        trailing={<Icon icon={open ? ChevronUp : ChevronDown} tone="muted" />}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <Stack gap={16} pad={16}>
          {children}
        </Stack>
      )}
    </>
  );
}
