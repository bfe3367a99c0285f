import { safeFileName } from './safe-file-name';

test.each([
  ['Kayıp Şehir 3. Bölüm.xlsx', 'Kayıp Şehir 3. Bölüm.xlsx'],
  ['Reklam: "Yaz" 2026/27?.xlsx', 'Reklam Yaz 2026 27.xlsx'],
  ['../../rapor.xlsx', 'rapor.xlsx'],
  ['%100 Aşk #2\n.pdf', '100 Aşk 2.pdf'],
  ['///.xlsx', 'Set Defteri.xlsx'],
  [`${'🎬'.repeat(200)}.xlsx`, `${'🎬'.repeat(60)}.xlsx`],
])('a download is saved under a name that any file system takes (%#)', (typed, saved) => {
  expect(safeFileName(typed)).toBe(saved);
});
