import { confirmMapping, getTemplate, getTemplateSheet, listTemplates } from '@set-defteri/domain/reports';
import { blankMapping } from '@set-defteri/domain/templates';
import { screen } from '@testing-library/react-native';
import { press } from '../../../../test/gestures';
import { memoryProduction } from '../../../../test/memory-production';
import { renderApp } from '../../../../test/render-app';

test('the unsure places are put to the owner one by one, each under the form’s own words', async () => {
  const set = memoryProduction();
  const { server, owner, projectId } = set;
  const templateId = crypto.randomUUID();
  const mapping = {
    ...blankMapping('Form', 'tr'),
    headerRow: 2,
    startRow: 3,
    rowsUnsure: false,
    columns: { A: { field: 'amount', categories: [], unsure: true } },
    cells: { B1: { field: 'member', unsure: true } },
  };
  const cells = ['Yapım', 'Bedel'].map((text, index) => ({ row: index + 1, column: 1, text }));
  const sheet = { name: 'Form', rowCount: 2, widths: [9, 9], cells, merges: [], tables: [], skippedRows: null };
  const template = { id: templateId, name: 'Form', sheetNames: ['Form'], mapping, confirmed: false, createdAt: 0 };
  const confirmed = jest.fn();
  server.serve(getTemplate, () => template);
  server.serve(listTemplates, () => [template]);
  server.serve(getTemplateSheet, () => sheet);
  server.serve(confirmMapping, ({ body }) => confirmed(body.cells));
  await renderApp(set, { as: owner, at: { name: 'template', projectId, templateId } });

  await press('Kontrol et');
  expect(screen.getByText('A sütunu: Bedel')).toBeOnTheScreen();
  await press('Tutar (KDV dahil)', 'radio');
  await press('Kontrol et');
  expect(screen.getByText('B1 hücresi: Yapım')).toBeOnTheScreen();
  await press('Proje', 'radio');

  expect(screen.queryByText(/emin olamadık/)).toBeNull();
  await press('Eşlemeyi onayla');
  expect(confirmed).toHaveBeenCalledWith({ B1: { field: 'project', unsure: false } });
});
