// Each of these takes a sound sample and `chance`, and answers with a damaged copy.

const ODD_TEXTS = [
  ['', ' ', '\0', '\ud83d', '\uffff', '\u202e', '\r\n', '\t', 'İı', 's\u0327', 'ß', '🎬', '٣', '\\', '"', "'"],
  ['<', '&', '%', '-', '.', ',', '/', ':', '(', '=', '!', '$', '0', '-1', '1e999', 'NaN', '9'.repeat(13)],
  ['9'.repeat(400), ' '.repeat(5000), 'a.'.repeat(5000), 'constructor', '__proto__'],
].flat();
const ODD_DAYS = ['0000-01-01', '0001-01-01', '1899-12-30', '2026-02-30', '9999-12-31'];
const ODD_NUMBERS = [0, -1, 1, 0.5, 16_385, 1_048_576, 2 ** 31, 2 ** 53 - 1, 1 - 2 ** 53, 1e21];
const ODD_VALUES = [undefined, null, true, [], {}, [[]], '', 0];

/** One to three of the harms, one on top of another. */
function someOf(harms, sample, chance) {
  let damaged = sample;
  for (let count = chance.pick([1, 1, 2, 3]); count > 0; count--) damaged = chance.pick(harms)(damaged);
  return damaged;
}

function replacingOne(text, pattern, chance, replace) {
  const found = chance.pick(text.matchAll(pattern));
  return found ? text.slice(0, found.index) + replace(found[0]) + text.slice(found.index + found[0].length) : text;
}

function harmsToText(chance) {
  const replacing = (pattern, replace) => (text) => replacingOne(text, pattern, chance, replace);
  return [
    (text) => text.slice(0, chance.below(text.length)),
    replacing(/[^]?/g, () => chance.pick(ODD_TEXTS)),
    replacing(/[^]{1,12}/g, (piece) => piece.repeat(chance.pick([0, 2, 300]))),
    replacing(/\d/g, () => chance.below(10)),
    replacing(/\d+/g, () => chance.pick(ODD_NUMBERS)),
    replacing(/\p{L}+/gu, () => chance.pick(ODD_TEXTS)),
  ];
}

export const damageText = (text, chance) => someOf(harmsToText(chance), text, chance);

/** Mostly leaves it well formed, so that the damage gets past the XML parser to our own code. */
export function damageXml(xml, chance) {
  const replacing = (pattern, replace) => (text) => replacingOne(text, pattern, chance, replace);
  const damageValue = (value) => damageText(value, chance).replace(/[<&"]/g, '');
  const harms = [
    replacing(/(?<= (?!xmlns)[\w:]+=")[^"]*/g, damageValue),
    replacing(/(?<= (?:\w*ref|r|s|min|max)=")[^"]*/g, damageValue),
    replacing(/(?<=>)[^<]+/g, damageValue),
    replacing(/(?<=<f>)[^<]+/g, damageValue),
    replacing(/ [\w:]+="[^"]*"/g, () => ''),
    replacing(/<[^<>]+\/>|<(c|f|v|row|si|xf)\b[^>]*>.*?<\/\1>/g, (element) => element.repeat(chance.pick([0, 2]))),
    replacing(/<(?!worksheet|workbook |styleSheet)(\w+)\b[^>]*>.*?<\/\1>/g, () => ''),
    (text) => damageText(text, chance),
  ];
  return someOf(harms, xml, chance);
}

export function damageBytes(file, chance) {
  // Most of what a decoder must trust lies at a file's two ends.
  function placeIn({ length }) {
    const near = chance.below(Math.min(length, 700));
    return chance.pick([near, length - near, chance.below(length)]);
  }
  const splicing = (count, added) => (bytes) => {
    const at = placeIn(bytes);
    return Buffer.concat([bytes.subarray(0, at), added(bytes.subarray(at, at + count)), bytes.subarray(at + count)]);
  };
  const harms = [
    (bytes) => bytes.subarray(0, placeIn(bytes)),
    splicing(1, () => Buffer.of(chance.below(256))),
    splicing(1, ([byte]) => Buffer.of(byte ^ (1 << chance.below(8)))),
    splicing(4, () => Buffer.alloc(4, chance.pick([0, 0x7f, 0xff]))),
    splicing(64, (piece) => Buffer.concat(chance.pick([[], [piece, piece]]))),
  ];
  return someOf(harms, Buffer.from(file), chance);
}

function damageLeaf(value, chance) {
  if (chance.happens(0.15)) return chance.pick(ODD_VALUES);
  if (Buffer.isBuffer(value)) return damageBytes(value, chance);
  if (typeof value === 'number') return chance.pick(ODD_NUMBERS);
  if (typeof value === 'boolean') return !value;
  if (/^\d{4}-\d\d-\d\d$/.test(value)) return chance.pick(ODD_DAYS);
  if (/^[\da-f-]{36}$/.test(value) && chance.happens(0.7)) return chance.pick([chance.newId(), value.toUpperCase?.()]);
  if (typeof value === 'string') return chance.pick([damageText(value, chance), value + chance.pick(ODD_TEXTS)]);
  if (Array.isArray(value)) return Array.from({ length: chance.pick([0, 2, 600]) }, () => value).flat();
  return value ? { ...value, [chance.pick(ODD_TEXTS)]: chance.pick(Object.values(value)) } : chance.newId();
}

const childrenOf = (value) => (value instanceof Object && !Buffer.isBuffer(value) ? Object.entries(value) : []);
const pathsIn = (value) =>
  childrenOf(value).flatMap(([key, child]) => [[key], ...pathsIn(child).map((path) => [key, ...path])]);

function changedAt(value, [key, ...rest], change) {
  if (key === undefined) return change(value);
  return Object.assign(Array.isArray(value) ? [...value] : { ...value }, {
    [key]: changedAt(value[key], rest, change),
  });
}

/** Changes values anywhere in an object. */
export function damageFields(sample, chance) {
  const harm = (value) => changedAt(value, chance.pick(pathsIn(value)) ?? [], (leaf) => damageLeaf(leaf, chance));
  return someOf([harm], sample, chance);
}
