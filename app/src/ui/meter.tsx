import type { Kurus } from '@set-defteri/domain/money';
import { budgetState, percentSpent, type BudgetState } from '@set-defteri/domain/projects';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useColors } from './theme';
import type { Tone } from './tokens';

export const BUDGET_TONES = { normal: 'accent', amber: 'warning', red: 'danger' } satisfies Record<BudgetState, Tone>;

const MARK_OVERHANG = 4;

function Gauge({ label, percent, children }: { label: string; percent: number; children: ReactNode }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      {children}
    </View>
  );
}

interface MeterProps {
  label: string;
  spent: Kurus;
  budget: Kurus;
  tickHeight?: number;
}

/** Spending against a budget, as an exposure scale with a mark at 80%. */
export function Meter({ label, spent, budget, tickHeight = 10 }: MeterProps) {
  const colors = useColors();
  const percent = Math.min(100, percentSpent(spent, budget) ?? 0);
  // The first lira spent lights a tick.
  const lit = spent > 0 && budget > 0 ? Math.max(1, percent) : 0;
  const height = tickHeight + 2 * MARK_OVERHANG;
  const ticks = { x1: 0, y1: height / 2, y2: height / 2, strokeWidth: tickHeight, strokeDasharray: '2 3' };
  return (
    <Gauge label={label} percent={percent}>
      <Svg width="100%" height={height}>
        <Line {...ticks} x2="100%" stroke={colors.outline} strokeOpacity={0.45} />
        <Line {...ticks} x2={`${lit}%`} stroke={colors[BUDGET_TONES[budgetState(spent, budget)]]} />
        <Line x1="80%" x2="80%" y1={0} y2={height} stroke={colors.text} strokeWidth={1.5} />
      </Svg>
    </Gauge>
  );
}

/** Long work, or a share of a whole. */
export function ProgressBar({
  label,
  done,
  total,
  tone = 'accent',
}: {
  label: string;
  done: number;
  total: number;
  tone?: Tone;
}) {
  const colors = useColors();
  const percent = total > 0 ? Math.max(0, Math.min(100, Math.floor((100 * done) / total))) : 0;
  return (
    <Gauge label={label} percent={percent}>
      <View style={{ backgroundColor: colors.line }}>
        <View style={{ height: 4, width: `${percent}%`, backgroundColor: colors[tone] }} />
      </View>
    </Gauge>
  );
}
