/** File systems allow 255 bytes, and a character takes up to four. */
const MAX_STEM_CHARACTERS = 60;

/** A name that every file system takes and that names no folder. Turkish letters stay. */
export function safeFileName(name: string): string {
  const [extension = ''] = /\.[a-z0-9]{1,5}$/i.exec(name) ?? [];
  const characters = Array.from(name.slice(0, name.length - extension.length).normalize('NFC'));
  const stem = characters
    .slice(0, MAX_STEM_CHARACTERS)
    .join('')
    .replace(/[\p{Cc}\p{Cf}\s/\\:*?"<>|#%]+/gu, ' ')
    .replace(/^[. ]+|[. ]+$/g, '');
  return (stem || 'Set Defteri') + extension;
}
