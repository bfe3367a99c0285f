import { resolve } from 'node:path';
import { WorkbookRefusal } from '../../src/core/workbook';

/** Something that the person can put right. Its message says how. */
export class InputProblem extends Error {}

const SAVE_AS = 'In Excel, choose Save As and “Excel Workbook (.xlsx)”.';

const REMEDIES: Record<WorkbookRefusal['code'], string> = {
  template_too_large: 'The form is larger than 5 MB. Delete the pictures and sheets that it does not need.',
  template_unpacks_too_large:
    'The form unpacks to more than 100 MB or 2,000,000 cells. Delete its old rows and unused sheets.',
  template_old_format: `This is an old .xls file. ${SAVE_AS}`,
  template_password_protected: 'The file is protected by a password. Remove the password in Excel and save it again.',
  template_has_macros: `The file has macros. ${SAVE_AS}`,
  template_not_xlsx: `This is not an .xlsx workbook. ${SAVE_AS}`,
  template_damaged: 'The file is damaged. Open it in Excel, let Excel repair it, and save it again.',
  no_line_table:
    'The form has no table of expense lines. It needs a header row, with titles such as Date, Description and Amount, and a row for each expense.',
  too_many_lines: 'A report can have at most 200,000 lines. Split the expenses.',
  mapping_unusable: 'The mapping does not fit the form. Map the form by hand in the app.',
  total_mismatch:
    'The form’s own total would differ from the sum of the expenses. Check its formulas, or correct the mapping in the app.',
};

function complaintAbout(error: unknown): string {
  if (error instanceof WorkbookRefusal) return `${error.code}: ${REMEDIES[error.code]}`;
  if (error instanceof InputProblem || (error instanceof Error && 'syscall' in error)) return error.message;
  throw error;
}

/** Runs a command whose arguments are paths, counted from where npm was run. */
export function runCommand(name: string, parameters: string[], run: (...paths: string[]) => void): void {
  const paths = process.argv.slice(2).map((path) => resolve(process.env.INIT_CWD ?? '.', path));
  try {
    if (paths.length !== parameters.length)
      throw new InputProblem(`Usage: npm run -s ${name} -- ${parameters.join(' ')}`);
    run(...paths);
  } catch (error) {
    console.error(complaintAbout(error));
    process.exitCode = 1;
  }
}
