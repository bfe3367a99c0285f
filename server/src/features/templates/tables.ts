import type { MappedTemplate } from '@set-defteri/domain/reports';
import type { SheetDump } from '@set-defteri/domain/templates';
import type { JsonText } from '../../core/http';

declare module '../../core/database/connection' {
  interface Tables {
    templates: MappedTemplate & { projectId: string };
    templateSheets: { templateId: string; position: number; dump: JsonText<SheetDump> };
  }
}
