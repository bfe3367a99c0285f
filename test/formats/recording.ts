import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, parse } from 'node:path';

const FOLDER = join(import.meta.dirname, 'fixtures');

export const recordedVersions = () => readdirSync(FOLDER);

function asJson(key, value) {
  if (Buffer.isBuffer(this[key])) return { base64: this[key].toString('base64') };
  return value instanceof Map ? { map: Object.fromEntries(value) } : value;
}

function fromJson(_, value) {
  if (value?.base64 !== undefined) return Buffer.from(value.base64, 'base64');
  return value?.map && !Array.isArray(value) ? new Map(Object.entries(value.map)) : value;
}

/** A text is kept as SQL, and anything else as JSON. */
export function keep(version, name, content) {
  const [extension, text] = typeof content === 'string' ? ['sql', content] : ['json', JSON.stringify(content, asJson)];
  mkdirSync(join(FOLDER, version), { recursive: true });
  writeFileSync(join(FOLDER, version, `${name}.${extension}`), `${text.trim()}\n`);
}

/** All that was kept of a version, by name. */
export function recordingOf(version) {
  const parts = readdirSync(join(FOLDER, version)).map((file) => {
    const text = readFileSync(join(FOLDER, version, file), 'utf8');
    return [parse(file).name, file.endsWith('.json') ? JSON.parse(text, fromJson) : text];
  });
  return Object.fromEntries(parts);
}
