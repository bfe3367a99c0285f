import { constants, crc32, deflateRawSync } from 'node:zlib';
import { TEMPLATE_LIMITS } from '@set-defteri/domain/templates';
import AdmZip from 'adm-zip';
import { Zip, type ZipInputFile } from 'fflate';
import { WorkbookRefusal } from '../refusal';

/** The container of both `.xls` files and encrypted `.xlsx` files. */
const COMPOUND_FILE = 'd0cf11e0a1b11ae1';
const ZIP_FILE = '504b';
/** As bytes, since Node 20 never returns from a search for UTF-16 text in a buffer that starts at an odd address. */
const ENCRYPTED_STREAM = Buffer.from('EncryptedPackage', 'utf16le');

export function unpack(file: Uint8Array): Map<string, Uint8Array> {
  if (file.length > TEMPLATE_LIMITS.bytes) throw new WorkbookRefusal('template_too_large');
  const bytes = Buffer.from(file.buffer, file.byteOffset, file.length);
  const signature = bytes.toString('hex', 0, 8);
  if (signature === COMPOUND_FILE) {
    const encrypted = bytes.includes(ENCRYPTED_STREAM);
    throw new WorkbookRefusal(encrypted ? 'template_password_protected' : 'template_old_format');
  }
  if (!signature.startsWith(ZIP_FILE)) throw new WorkbookRefusal('template_not_xlsx');

  const entries = new AdmZip(bytes, { noSort: true }).getEntries().filter((entry) => !entry.isDirectory);
  if (entries.some(({ header }) => header.encrypted)) throw new WorkbookRefusal('template_password_protected');
  // Declared sizes can be trusted, since the library stops at an entry that inflates past its own.
  if (entries.reduce((sum, { header }) => sum + header.size, 0) > TEMPLATE_LIMITS.unpackedBytes) {
    throw new WorkbookRefusal('template_unpacks_too_large');
  }
  return new Map(entries.map((entry) => [entry.entryName, entry.getData()]));
}

/** A part's bytes, or its text in pieces that are never all in memory. */
export type Content = Uint8Array | Iterable<string>;

const CHUNK_LENGTH = 128 * 1024;
const DEFLATE = 8;
const FAST = { level: 1, finishFlush: constants.Z_SYNC_FLUSH };
/** Excel's own stamp on every entry. With it, the same report is always the same bytes. */
const NO_TIME = new Date(1980, 0, 1);

function* chunksOf(content: Content): Generator<Uint8Array> {
  if (content instanceof Uint8Array) return yield content;
  let text = '';
  for (const piece of content) {
    text += piece;
    if (text.length < CHUNK_LENGTH) continue;
    yield Buffer.from(text);
    text = '';
  }
  yield Buffer.from(text);
}

export function pack(parts: Iterable<[path: string, Content]>): Uint8Array {
  const output: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    output.push(bytes);
  });
  for (const [filename, content] of parts) {
    const entry: ZipInputFile = { filename, size: 0, crc: 0, compression: DEFLATE, mtime: NO_TIME };
    zip.add(entry);
    // Flushed chunks join into one deflate stream, which an empty final block ends.
    for (const chunk of chunksOf(content)) {
      if (chunk.length === 0) continue;
      entry.size += chunk.length;
      entry.crc = crc32(chunk, entry.crc);
      entry.ondata?.(null, deflateRawSync(chunk, FAST), false);
    }
    entry.ondata?.(null, deflateRawSync(''), true);
  }
  zip.end();
  return Buffer.concat(output);
}
