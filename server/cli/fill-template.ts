import { readFileSync, writeFileSync } from 'node:fs';
import { dayOf } from '@set-defteri/domain/calendar';
import { cellValuesOfLines } from '@set-defteri/domain/templates';
import { fillCompanyForm } from '../src/features/reports/workbook/company-form';
import { InputProblem, runCommand } from './templates/command';
import { readExpenses } from './templates/read-expenses';
import { readForm } from './templates/read-form';

runCommand('fill-template', ['FORM.xlsx', 'EXPENSES.json', 'OUT.xlsx'], (formPath, expensesPath, outPath) => {
  if (outPath === formPath || outPath === expensesPath)
    throw new InputProblem('OUT.xlsx would overwrite an input. Name a new file.');
  const form = readForm(formPath);
  const { language } = form.mapping;
  const lines = readExpenses(new TextDecoder().decode(readFileSync(expensesPath)), language);
  const today = dayOf(Date.now());
  const values = cellValuesOfLines(lines, language, today);
  writeFileSync(outPath, fillCompanyForm(form, lines, values, today));
  console.log(
    JSON.stringify({ lines: lines.length, total: Number(values.total) / 100, vatTotal: Number(values.vatTotal) / 100 }),
  );
});
