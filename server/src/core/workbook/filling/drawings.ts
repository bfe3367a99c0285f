import { span } from '@set-defteri/domain/templates';
import { storable } from '@set-defteri/domain/text';
import type { Sheet } from '../file/sheet';
import type { Workbook } from '../file/workbook';
import { append, attribute, child, children, descendants, remove, setAttributes, type Element } from '../file/xml';
import type { Calculator } from '../formulas/calculator';
import { sameName } from '../formulas/references';
import { rangeTarget } from '../formulas/targets';
import { changeAreas, changeTexts } from './grow-sheets';
import { grownArea, grownFormula, movedArea, movedRow, type Growth } from './growth';

// Pictures, notes, charts and pivot tables. Their rows count from 0.

const MAX_CHART_POINTS = 1_000;

const shiftAt = (growth: Growth, rowFromZero: number) => movedRow(growth, rowFromZero + 1) - 1 - rowFromZero;

/** A picture moves with its top edge, and keeps its size. */
function moveAnchors(growth: Growth, root: Element): void {
  for (const from of descendants(root, 'from')) {
    const shift = shiftAt(growth, Number(child(from, 'row')?.textContent));
    const edges = children(from.parentNode as Element, 'from', 'to').flatMap((edge) => children(edge, 'row'));
    if (shift > 0) changeTexts(edges, (row) => String(Number(row) + shift));
  }
}

/** The boxes of notes and old controls are drawn in VML, which Excel does not always write as well-formed XML. */
const movedVml = (growth: Growth, vml: string) =>
  vml
    .split(/(?=<\w+:ClientData\b)/)
    .map((shape) => {
      const [, anchor = ''] = /:Anchor>([\s\d,]+)</.exec(shape) ?? [];
      const edges = anchor.split(',').map(Number);
      const shift = shiftAt(growth, Number(/:Row>(\d+)</.exec(shape)?.[1] ?? edges[2] ?? 0));
      if (shift === 0) return shape;
      const movedEdges = edges.map((edge, index) => (index % 4 === 2 ? edge + shift : edge));
      return shape
        .replace(/(?<=:Anchor>)\s*\d[\s\d,]+/, movedEdges.join(', '))
        .replace(/(?<=:Row>)\d+/, (row) => String(Number(row) + shift));
    })
    .join('');

function chartsOf({ parts, path }: Workbook): Element[] {
  return ['worksheet', 'chartsheet']
    .flatMap((kind) => parts.related(path, kind))
    .flatMap((sheet) => parts.related(sheet.path, 'drawing'))
    .flatMap((drawing) => parts.related(drawing.path, 'chart'))
    .map((chart) => parts.xml(chart.path));
}

export function growDrawings(growth: Growth, workbook: Workbook, sheet: Sheet): void {
  const { parts } = workbook;
  const rootsOf = (owner: string, kind: string) => parts.related(owner, kind).map(({ path }) => parts.xml(path));

  for (const root of [sheet.frame, ...rootsOf(sheet.path, 'drawing')]) moveAnchors(growth, root);
  for (const root of [...rootsOf(sheet.path, 'comments'), ...rootsOf(sheet.path, 'threadedComment')]) {
    changeAreas(descendants(root, 'comment', 'threadedComment'), 'ref', (area) => movedArea(growth, area));
  }
  for (const { path } of parts.related(sheet.path, 'vmlDrawing')) {
    parts.replace(path, Buffer.from(movedVml(growth, Buffer.from(parts.bytes(path)).toString('latin1')), 'latin1'));
  }
  for (const chart of chartsOf(workbook))
    changeTexts(descendants(chart, 'f'), (formula) => grownFormula(growth, formula, ''));
  for (const pivot of rootsOf(workbook.path, 'pivotCacheDefinition')) {
    const sources = descendants(pivot, 'worksheetSource');
    changeAreas(
      sources.filter((source) => sameName(attribute(source, 'sheet'), sheet.name)),
      'ref',
      (area) => grownArea(growth, area),
    );
    if (sources.length > 0) setAttributes(pivot, { refreshOnLoad: 1 });
  }
}

/** A chart keeps a copy of its numbers, and a preview draws from that copy. */
export function refreshCharts(workbook: Workbook, sheet: Sheet, calculator: Calculator): void {
  for (const series of chartsOf(workbook).flatMap((chart) => descendants(chart, 'numRef', 'strRef'))) {
    const [cache] = children(series, 'numCache', 'strCache');
    const target = rangeTarget(child(series, 'f')?.textContent ?? '', { workbook, sheet, row: 1, column: 1 });
    if (!cache) continue;
    const { top = 0, bottom = 0, left = 0, right = 0 } = target?.area ?? {};
    if (!target || (bottom - top + 1) * (right - left + 1) > MAX_CHART_POINTS) {
      remove(cache);
      continue;
    }
    const values = span(top, bottom).flatMap((row) =>
      span(left, right).map((column) => calculator.valueAt(target.sheet, row, column)),
    );
    children(cache, 'ptCount', 'pt', 'extLst').forEach(remove);
    append(cache, 'ptCount', { val: values.length });
    values.forEach((value, idx) => {
      const isPoint = typeof value === 'number' || (typeof value === 'string' && cache.localName === 'strCache');
      if (isPoint) append(append(cache, 'pt', { idx }), 'v').textContent = storable(String(value));
    });
  }
}
