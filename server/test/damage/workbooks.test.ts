import { readFileSync } from 'node:fs';
import { CellDump, Mapping, mappingProblems } from '@set-defteri/domain/templates';
import AdmZip from 'adm-zip';
import { expect } from 'vitest';
import { mapTemplate } from '../../src/adapters/template-mapper';
import { dumpWorkbook, WorkbookRefusal } from '../../src/core/workbook';
import { FORMS } from '../forms/collection';
import { booksWith, edited, reportOf, variedExpenses } from '../forms/fill';
import { FURNISHED_FORM } from '../forms/furnished-form';
import { damageBytes, damageFields, damageXml } from './damage';
import { trials } from './trials';

const sample = (name) => readFileSync(new URL(`../../../samples/forms/${name}.xlsx`, import.meta.url));
const SAMPLES = [sample('masraf-formu'), sample('petty-cash'), FURNISHED_FORM];
const anyForm = (chance) => Buffer.from(chance.pick([...SAMPLES, chance.pick(FORMS).file]));
const books = booksWith(variedExpenses(30));

function unlessRefused(work) {
  try {
    return work();
  } catch (error) {
    if (error instanceof WorkbookRefusal) return null;
    throw error;
  }
}

/** Takes a file as far as it goes: opened, mapped, confirmed and filled. */
function expectFilledOrRefused({ file, given }) {
  const dump = unlessRefused(() => CellDump.parse(dumpWorkbook(file)));
  const mapping = dump && (given ? Mapping.safeParse(given).data : Mapping.nullable().parse(mapTemplate(dump)));
  if (!mapping || mappingProblems(mapping, dump.sheets).length > 0) return;
  const report = unlessRefused(() => reportOf(books, file, mapping));
  if (report) expect(dumpWorkbook(report).sheets.map(({ name }) => name)).toContain(mapping.sheet);
}

function withDamagedPart(chance) {
  const form = anyForm(chance);
  const parts = new AdmZip(form).getEntries().filter(({ entryName }) => /\.(xml|rels)$/.test(entryName));
  const sheets = parts.filter(({ entryName }) => /sheet\d+\.xml$/.test(entryName));
  const part = chance.pick(chance.pick([parts, sheets]));
  const sound = String(part.getData());
  const xml = damageXml(sound, chance);
  const changedTags = xml.split(/(?=<)/).filter((tag) => !sound.includes(tag));
  return { part: part.entryName, changedTags, file: edited(form, { [part.entryName]: xml }) };
}

function withDamagedMapping(chance) {
  const file = chance.pick(SAMPLES);
  return { file, given: damageFields(mapTemplate(dumpWorkbook(file)), chance) };
}

const withDamagedBytes = (chance) => ({ file: damageBytes(anyForm(chance), chance) });

trials('a form with damaged bytes is filled or refused', 30, withDamagedBytes, expectFilledOrRefused);
trials('a form with a damaged part is filled or refused', 60, withDamagedPart, expectFilledOrRefused);
trials('a form with a damaged mapping is filled or refused', 30, withDamagedMapping, expectFilledOrRefused);
