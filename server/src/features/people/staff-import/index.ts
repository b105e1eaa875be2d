import type { Feature } from '../../../feature';
import { getImportTemplate } from './get-import-template';
import { importMembers } from './import-members';
import { listImportColumns } from './list-import-columns';
import { previewImport } from './preview-import';

export const staffImportFeature: Feature = {
  useCases: { importMembers, previewImport, listImportColumns, getImportTemplate },
};
