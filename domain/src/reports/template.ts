import * as z from 'zod';
import { endpoint } from '../api';
import { Instant } from '../calendar';
import { Mapping, SheetDump, TEMPLATE_LIMITS, type MappingProblem, type TemplateRefusal } from '../templates';
import { Id, requiredText } from '../text';
import type { Report } from './report';

export const MAX_TEMPLATES = 50;

export type TemplateFailure = TemplateRefusal | MappingProblem | 'too_many_templates';

export const TemplateName = requiredText(80);

/** A company's own Excel form. Reports can be written onto it once a person has confirmed its mapping. */
export const Template = z.object({ id: Id, name: TemplateName, confirmed: z.boolean(), createdAt: Instant });
export type Template = z.infer<typeof Template>;

export const MappedTemplate = Template.extend({
  sheetNames: z.array(z.string()),
  /** Null where no table of lines was found, until it is mapped by hand. */
  mapping: Mapping.nullable(),
});
export type MappedTemplate = z.infer<typeof MappedTemplate>;

/** The last report's format, unless a form has been added since. Both lists are newest first. */
export function usualTemplate(confirmed: Template[], [last]: Report[]): Template | undefined {
  return confirmed.find(({ id, createdAt }) => !last || createdAt > last.createdAt || id === last.templateId);
}

const ofProject = { path: '/projects/:projectId/templates', params: z.object({ projectId: Id }) };
const path = `${ofProject.path}/:templateId`;
const params = ofProject.params.extend({ templateId: Id });

export const listTemplates = endpoint({
  ...ofProject,
  method: 'GET',
  summary: "List a project's templates, newest first",
  reply: z.array(Template),
});

export const uploadTemplate = endpoint({
  ...ofProject,
  method: 'POST',
  summary: 'Add an .xlsx form as a template, and have a mapping proposed',
  query: z.object({ name: TemplateName }),
  body: { file: true, maxBytes: TEMPLATE_LIMITS.bytes },
  reply: MappedTemplate,
});

export const getTemplate = endpoint({
  method: 'GET',
  path,
  summary: 'Fetch a template with its mapping',
  params,
  reply: MappedTemplate,
});

export const getTemplateSheet = endpoint({
  method: 'GET',
  path: `${path}/sheet`,
  summary: "Fetch the cells of one of a template's sheets",
  params,
  query: z.object({ name: z.string() }),
  reply: SheetDump,
});

export const confirmMapping = endpoint({
  method: 'PUT',
  path: `${path}/mapping`,
  summary: "Confirm a template's mapping, as proposed or corrected",
  params,
  body: Mapping,
});

export const renameTemplate = endpoint({
  method: 'PATCH',
  path,
  summary: 'Rename a template',
  params,
  body: z.object({ name: TemplateName }),
});

export const deleteTemplate = endpoint({
  method: 'DELETE',
  path,
  summary: 'Delete a template. The reports written onto it stay',
  params,
});
