import { readFile } from 'node:fs/promises';
import { readXlsx } from '../../../server/test/forms/read-xlsx';
import { button } from './locators';

export const SAMPLE_FORM = 'samples/forms/masraf-formu.xlsx';

/** Presses a button, and answers with the file that the browser then saves. */
export async function downloaded(page, control) {
  const [download] = await Promise.all([page.waitForEvent('download'), control.click()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** From the Reports screen: orders a report, downloads it and opens it. */
export async function generate(page) {
  await button(page, 'Rapor oluştur').click();
  return readXlsx((await downloaded(page, button(page.getByTestId('ordered-report'), 'İndir'))).bytes);
}
