import type { Trend } from '@set-defteri/domain/analytics';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ComponentType } from 'react';
import { useFormat, useStrings } from '../../core/i18n';
import { Fact, Group, IconButton, Money, Row, Section, Stack, Stat } from '../../ui';
import type { MarksProps } from './charts/marks';
import { Plot } from './charts/plot';
import { strings } from './strings';
import { useOpenBehind } from './use-open-behind';

interface TrendSectionProps {
  unit: 'Day' | 'Week';
  trend: Trend;
  Marks: ComponentType<MarksProps>;
}

/** A chart over time, under the exact figure of the day or week that is picked on it. */
export function TrendSection({ unit, trend: { spans, total }, Marks }: TrendSectionProps) {
  const t = useStrings(strings);
  const { shortDay } = useFormat();
  const open = useOpenBehind();
  const last = spans.length - 1;
  const [picked, pick] = useState(last);
  const span = spans[picked];
  if (!span) return null;
  const days = unit === 'Day' ? shortDay(span.from) : `${shortDay(span.from)} – ${shortDay(span.to)}`;
  const label = [picked === last ? t(`this${unit}`) : days, t('count', { count: span.count })].join(' · ');

  return (
    <Section title={t(`by${unit}`)}>
      <Group>
        <Stack>
          <Row style={{ paddingRight: 4 }}>
            <Stack grow aria-live="polite">
              <Stat label={label} onPress={span.count > 0 ? () => open(span) : undefined}>
                <Money amount={span.amount} />
              </Stat>
            </Stack>
            <IconButton
              icon={ChevronLeft}
              label={t(`previous${unit}`)}
              disabled={picked === 0}
              onPress={() => pick(picked - 1)}
            />
            <IconButton
              icon={ChevronRight}
              label={t(`next${unit}`)}
              disabled={picked === last}
              onPress={() => pick(picked + 1)}
            />
          </Row>
          <Plot
            {...{ spans, picked, Marks }}
            label={t(`chartBy${unit}`)}
            onPick={pick}
            onClick={() => span.count > 0 && open(span)}
          />
        </Stack>
        <Fact label={t(`last${unit}s`, { count: spans.length })} onPress={() => open(total)}>
          <Money amount={total.amount} />
        </Fact>
      </Group>
    </Section>
  );
}
