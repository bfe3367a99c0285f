import { doubtCount } from '@set-defteri/domain/reports';
import type { MappingProblem } from '@set-defteri/domain/templates';
import CircleQuestion from 'lucide-react-native/icons/circle-question-mark';
import Pointer from 'lucide-react-native/icons/pointer';
import { useMemo } from 'react';
import { useLanguage, useStrings, useWording } from '../../../core/i18n';
import { useToday } from '../../../core/services';
import { useOpenProject } from '../../../core/shell';
import { Banner, Button, Chip, ChipRow, Stack, Text, useWide } from '../../../ui';
import { Grid } from './grid';
import { fieldOverlay, previewOverlay } from './overlay';
import type { SheetLayout } from './sheet-layout';
import { strings } from './strings';
import type { Draft } from './use-draft';

interface GuidanceProps {
  draft: Draft;
  problem: MappingProblem | undefined;
  /** How many expenses the preview shows, while it is open. */
  previewed?: number;
}

/** The one thing to do next. */
function Guidance({ draft, problem, previewed }: GuidanceProps) {
  const t = useStrings(strings);
  const word = useWording();
  const doubts = doubtCount(draft.mapping);
  const cancel = <Button kind="quiet" label={t('cancel')} onPress={() => draft.pick(null)} />;

  if (draft.picking === 'start') {
    return (
      <Banner icon={Pointer} title={t('pickStart')} message={t('pickStartDetail')} action={!draft.isBlank && cancel} />
    );
  }
  if (draft.picking === 'last') {
    return (
      <Banner
        icon={Pointer}
        title={t('pickLast')}
        message={t('pickLastDetail')}
        action={draft.mapping.lastRow !== null && cancel}
      >
        <Button label={t('nothingBelow')} onPress={() => draft.setRow('last', null)} />
      </Banner>
    );
  }
  if (problem) return <Banner tone="warning" message={word(problem)} />;
  if (previewed !== undefined) {
    return <Text variant="caption">{previewed > 0 ? t('previewOf', { count: previewed }) : t('noPreview')}</Text>;
  }
  if (doubts > 0) {
    const next = <Button kind="quiet" label={t('nextDoubt')} onPress={draft.openNextDoubt} />;
    return <Banner tone="warning" icon={CircleQuestion} message={t('doubts', { count: doubts })} action={next} />;
  }
  return <Text variant="caption">{t('tapToCorrect')}</Text>;
}

interface FormViewProps extends Omit<GuidanceProps, 'previewed'> {
  layout: SheetLayout;
  sheetNames: string[];
  /** With the project's own expenses, in place of the fields' names. */
  filled: boolean;
}

export function FormView({ draft, layout, problem, sheetNames, filled }: FormViewProps) {
  const t = useStrings(strings);
  const word = useWording();
  const wide = useWide();
  const language = useLanguage();
  const today = useToday();
  const view = useOpenProject();
  const { mapping } = draft;
  const preview = useMemo(() => (filled ? previewOverlay(mapping, view, today) : null), [filled, mapping, view, today]);
  const overlay = useMemo(() => preview?.overlay ?? fieldOverlay(mapping, language), [preview, mapping, language]);

  return (
    <Stack grow gap={12}>
      <Stack gap={12} padX={16}>
        {sheetNames.length > 1 && (
          <ChipRow scroll>
            {sheetNames.map((name) => (
              <Chip
                key={name}
                label={name}
                aria-label={[t('sheet'), name].join(': ')}
                aria-pressed={name === mapping.sheet}
                selected={name === mapping.sheet}
                onPress={() => draft.setSheet(name)}
              />
            ))}
          </ChipRow>
        )}
        {draft.foundNothing && <Text>{word('no_line_table')}</Text>}
        <Guidance draft={draft} problem={problem} previewed={preview?.lineCount} />
      </Stack>
      <Stack grow padX={wide ? 16 : 0}>
        <Grid key={mapping.sheet} {...{ draft, layout, filled, overlay }} />
      </Stack>
    </Stack>
  );
}
