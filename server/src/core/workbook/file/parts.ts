import { posix } from 'node:path';
import { TEMPLATE_LIMITS } from '@set-defteri/domain/templates';
import { WorkbookRefusal } from '../refusal';
import { pack, type Content } from './archive';
import { append, attribute, children, parseXml, remove, serializeXml, type Element } from './xml';

const CONTENT_TYPES = '[Content_Types].xml';
const PACKAGE_NAMESPACE = 'http://schemas.openxmlformats.org/package/2006';
export const RELATION_NAMESPACE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

const NO_RELATIONS = `<Relationships xmlns="${PACKAGE_NAMESPACE}/relationships"/>`;
const NO_CONTENT_TYPES =
  `<Types xmlns="${PACKAGE_NAMESPACE}/content-types">` +
  '<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>' +
  '<Default Extension="xml" ContentType="application/xml"/></Types>';

/** The package itself, as the owner of the workbook. */
export const ROOT = '';

export interface Relation {
  id: string;
  path: string;
  element: Element;
}

const relationsPath = (owner: string) => posix.join(posix.dirname(owner), '_rels', `${posix.basename(owner)}.rels`);

/** The files inside a workbook. Whatever is not changed is saved byte for byte. */
export class Parts {
  readonly #files: Map<string, Uint8Array>;
  readonly #parsed = new Map<string, { root: Element; asOpened: string }>();
  readonly #replaced = new Map<string, Content>();
  #nodeCount = 0;

  constructor(files = new Map<string, Uint8Array>([[CONTENT_TYPES, Buffer.from(NO_CONTENT_TYPES)]])) {
    this.#files = files;
  }

  has = (path: string): boolean => this.#files.has(path);

  bytes(path: string): Uint8Array {
    const bytes = this.#files.get(path);
    if (!bytes) throw new WorkbookRefusal('template_damaged');
    return bytes;
  }

  text = (path: string): string => new TextDecoder().decode(this.bytes(path));

  /** A tree takes some sixty times the memory of its text, so its nodes are counted first. */
  parse(xml: string): Element {
    for (const _ of xml.matchAll(/<[^/]|=\s*["']/g)) {
      if (++this.#nodeCount > TEMPLATE_LIMITS.nodes) throw new WorkbookRefusal('template_unpacks_too_large');
    }
    return parseXml(xml);
  }

  /** Changes to the tree are saved. */
  xml(path: string): Element {
    const root = this.#parsed.get(path)?.root ?? this.parse(this.text(path));
    if (!this.#parsed.has(path)) this.#parsed.set(path, { root, asOpened: serializeXml(root) });
    return root;
  }

  replace(path: string, content: Content): void {
    this.#replaced.set(path, content);
  }

  /** `kind` is the last word of the relationship's type, such as `worksheet`. */
  related(owner: string, kind: string): Relation[] {
    if (!this.has(relationsPath(owner))) return [];
    return children(this.xml(relationsPath(owner)), 'Relationship')
      .filter((element) => attribute(element, 'Type').endsWith(`/${kind}`))
      .map((element) => {
        const target = posix.resolve('/', posix.dirname(owner), attribute(element, 'Target')).slice(1);
        return { id: attribute(element, 'Id'), path: this.#asStored(target), element };
      });
  }

  /** Adds a spreadsheet part, and answers with the id by which its owner names it. */
  add(owner: string, kind: string, path: string, xml: string, contentType = kind): string {
    if (!this.has(relationsPath(owner))) this.#files.set(relationsPath(owner), Buffer.from(NO_RELATIONS));
    this.#files.set(path, Buffer.from(xml));
    const id = `rId${posix.basename(path, '.xml')}`;
    const target = posix.relative(`/${posix.dirname(owner)}`, `/${path}`);
    append(this.xml(relationsPath(owner)), 'Relationship', {
      Id: id,
      Type: `${RELATION_NAMESPACE}/${kind}`,
      Target: target,
    });
    this.#overrides(path).forEach(remove);
    append(this.xml(CONTENT_TYPES), 'Override', {
      PartName: `/${path}`,
      ContentType: `application/vnd.openxmlformats-officedocument.spreadsheetml.${contentType}+xml`,
    });
    return id;
  }

  drop({ path, element }: Relation): void {
    [element, ...this.#overrides(path)].forEach(remove);
    this.#files.delete(path);
  }

  contentType = (path: string): string => attribute(this.#overrides(path)[0], 'ContentType');

  save = (): Uint8Array => pack(this.#contents());

  /** Replaced parts go first, in the order given, since writing them may still add to the others. */
  *#contents(): Generator<[string, Content]> {
    for (const path of new Set([CONTENT_TYPES, ...this.#replaced.keys(), ...this.#files.keys()])) {
      const parsed = this.#parsed.get(path);
      const xml = parsed && serializeXml(parsed.root);
      yield [path, this.#replaced.get(path) ?? (xml && xml !== parsed.asOpened ? [xml] : this.bytes(path))];
    }
  }

  #overrides(path: string): Element[] {
    const name = `/${path}`.toLowerCase();
    return children(this.xml(CONTENT_TYPES), 'Override').filter(
      (type) => attribute(type, 'PartName').toLowerCase() === name,
    );
  }

  /** Part names ignore letter case. */
  #asStored(path: string): string {
    if (this.has(path)) return path;
    return [...this.#files.keys()].find((name) => name.toLowerCase() === path.toLowerCase()) ?? path;
  }
}
