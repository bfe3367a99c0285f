export { buildWorkbook, sheetPrefix, type CellPlan, type SheetPlan } from './building/build-workbook';
export type { Style } from './building/style-sheet';
export { dumpWorkbook } from './dump';
export { mergesOf } from './file/sheet';
export { DAY_FORMAT, MONEY_FORMAT } from './file/styles';
export { openWorkbook, type Workbook } from './file/workbook';
export { fillWorkbook } from './filling/fill-workbook';
export type { Filling, SingleCell } from './filling/filling';
export { WorkbookRefusal } from './refusal';
