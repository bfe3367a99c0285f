import { extname } from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { Language } from '@set-defteri/domain/text';
import { makeZip } from 'client-zip';
import type { Services } from '../../core/feature';
import { fileNamed } from '../receipts';
import { receiptsIn } from './receipt-list';
import type { ReportRow } from './tables';

const MISSING: Record<Language, { name: string; heading: string }> = {
  tr: { name: 'Eksik fişler.txt', heading: 'Bu satırların fişi henüz sunucuya ulaşmadı. Ulaşınca yeniden indirin:' },
  en: {
    name: 'Missing receipts.txt',
    heading: 'The receipts of these lines have not reached the server yet. Download again once they have:',
  },
};

/** Holds one receipt in memory at a time. Those that are still on someone's phone are named in a note. */
export function zipReceipts({ db, files }: Services, report: ReportRow, receiptList: string): Readable {
  const { projectId, language, createdAt } = report;
  const lastModified = new Date(createdAt);

  async function* entries() {
    const missing: string[] = [];
    for (const { stem, ...receipt } of receiptsIn(receiptList)) {
      const file = await fileNamed(db, { projectId, ...receipt });
      const content = file?.stored && (await files.get(file.key));
      if (content) yield { name: stem + extname(file.key), input: await buffer(content), lastModified };
      else missing.push(stem);
    }
    const { name, heading } = MISSING[language];
    if (missing.length > 0) yield { name, input: [heading, ...missing].join('\r\n'), lastModified };
  }

  return Readable.fromWeb(makeZip(entries()));
}
