import type * as z from 'zod';

/** A body or a reply that is a file's raw bytes. */
export interface FileContent {
  maxBytes?: number;
  file: true;
}

export type Content = z.ZodType | FileContent;

/** One route, declared once: the server validates and documents with it, and the app calls through it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** With `:name` for each of `params`. */
  path: string;
  summary: string;
  /** It answers without a session. */
  public?: true;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: Content;
  /** With none, the answer is 204. */
  reply?: Content;
}

export const endpoint = <const Declared extends Endpoint>(declared: Declared): Declared => declared;

export const isFile = (content: Content | undefined): content is FileContent =>
  content !== undefined && 'file' in content;

export const pathWith = (path: string, params: Record<string, string | number> = {}): string =>
  path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
