import { kurus, lira, SEPARATORS, type Kurus } from '../money';
import type { Language } from '../text';

const MOST_STEPS = 4;
const SMALLEST_TOP = lira(100);

export interface Axis {
  top: Kurus;
  /** Zero, unless refunds reach below it. */
  bottom: Kurus;
  step: Kurus;
  /** From the top down. */
  ticks: Kurus[];
}

/** Round figures that hold these amounts between them, with zero among them. */
export function axisFor(amounts: Kurus[]): Axis {
  const [high, low] = [Math.max(SMALLEST_TOP, ...amounts), Math.min(0, ...amounts)];
  const least = Math.ceil((high - low) / MOST_STEPS);
  const power = 10 ** (String(least).length - 1);
  const step = kurus(power * ([1, 2, 5].find((multiple) => multiple * power >= least) ?? 10));
  const [above, below] = [Math.ceil(high / step), Math.floor(low / step)];
  const ticks = Array.from({ length: above - below + 1 }, (_, index) => kurus((above - index) * step));
  return { top: kurus(above * step), bottom: kurus(below * step), step, ticks };
}

const UNITS = [
  { size: lira(1_000_000_000), tr: ' mr', en: 'bn' },
  { size: lira(1_000_000), tr: ' mn', en: 'm' },
  { size: lira(1000), tr: ' bin', en: 'k' },
];

/** `1,5 mn` or `1.5m`. */
export function formatTick(tick: Kurus, language: Language): string {
  const unit = UNITS.find(({ size }) => Math.abs(tick) >= size);
  return String(tick / (unit?.size ?? lira(1))).replace('.', SEPARATORS[language].decimal) + (unit?.[language] ?? '');
}
