import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useColors } from './theme';
import type { Tone } from './tokens';

/** Import each by itself, as in `import Plus from 'lucide-react-native/icons/plus'`. */
export type Glyph = LucideIcon;

/** Decoration only: the control or the text beside it carries the meaning. */
export function Icon({ icon: Drawing, size = 20, tone = 'text' }: { icon: Glyph; size?: number; tone?: Tone }) {
  return (
    <View aria-hidden>
      <Drawing size={size} color={useColors()[tone]} strokeWidth={size < 16 ? 2.25 : 1.75} />
    </View>
  );
}
