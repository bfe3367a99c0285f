import { storable } from '@set-defteri/domain/text';
import { DOMParser, onErrorStopParsing, XMLSerializer, type Element } from '@xmldom/xmldom';
import { orDamaged } from '../refusal';

export type { Element };
export type Attributes = Record<string, string>;

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
export const SPREADSHEET_NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';

export const parseXml = (text: string): Element =>
  orDamaged(() => {
    const root = new DOMParser({ onError: onErrorStopParsing, locator: false }).parseFromString(
      text,
      'text/xml',
    ).documentElement;
    if (!root) throw new Error('The part has no root element');
    return root;
  });

export const serializeXml = (root: Element): string => XML_DECLARATION + new XMLSerializer().serializeToString(root);

// Elements are found by their local names, since some programs put a prefix on each.

export const withoutPrefix = (name: string): string => name.slice(name.indexOf(':') + 1);

export const descendants = (parent: Element, ...names: string[]): Element[] =>
  names.flatMap((name) => [...parent.getElementsByTagNameNS('*', name)]);

export const children = (parent: Element | undefined, ...names: string[]): Element[] =>
  [...(parent?.childNodes ?? [])].filter((node): node is Element => names.includes(node.localName ?? ''));

export const child = (parent: Element | undefined, name: string): Element | undefined => children(parent, name)[0];

export const attribute = (element: Element | undefined, name: string): string => element?.getAttribute(name) ?? '';

export const isOn = (flag: string | undefined): boolean => flag === '1' || flag === 'true';

export const remove = (element: Element): void => void element.parentNode?.removeChild(element);

export function setAttributes(element: Element, attributes: Record<string, string | number>): Element {
  for (const [name, value] of Object.entries(attributes)) element.setAttribute(name, String(value));
  return element;
}

export function append(parent: Element, name: string, attributes: Record<string, string | number> = {}): Element {
  const { ownerDocument, namespaceURI, prefix } = parent;
  if (!ownerDocument) throw new Error('The element belongs to no document');
  const element = ownerDocument.createElementNS(namespaceURI, prefix ? `${prefix}:${name}` : name);
  parent.appendChild(element);
  return setAttributes(element, attributes);
}

/** Excel repairs a file whose elements are out of order, so a new one goes right after those that it `follows`. */
export function ensureChild(parent: Element, name: string, follows: string[] = []): Element {
  const present = child(parent, name);
  if (present) return present;
  const previous = children(parent, ...follows).at(-1);
  const next = previous ? previous.nextSibling : parent.firstChild;
  const element = append(parent, name);
  if (next) parent.insertBefore(element, next);
  return element;
}

export const copyOf = (element: Element): Element => element.cloneNode(true) as Element;

const ENTITIES: Attributes = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

const entityFor = (mark: string) => ENTITIES[mark] ?? mark;

export const escapeXml = (text: string): string => text.replace(/[&<>"]/g, entityFor);

/** Between tags a quotation mark may stand, which spares work on every formula. */
export const escapeContent = (text: string): string => text.replace(/[&<>]/g, entityFor);

export const attributesXml = (attributes: Attributes): string =>
  Object.entries(attributes)
    .map(([name, value]) => ` ${name}="${escapeXml(value)}"`)
    .join('');

// Inside a cell's text, Excel reads _x000D_ as a character's code, and XML turns a bare carriage return into a new line.

export const escapeText = (text: string): string =>
  escapeXml(storable(text).replace(/_(?=x[0-9a-fA-F]{4}_)/g, '_x005F_')).replaceAll('\r', '&#13;');

export const unescapeText = (text: string): string =>
  text.replace(/_x([0-9a-fA-F]{4})_/g, (_, code: string) => String.fromCharCode(parseInt(code, 16)));
