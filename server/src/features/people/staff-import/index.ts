import type { Feature } from '../../../feature';
import { getImportTemplate } from './get-import-template';
import { importMembers } from './import-members';
import { previewImport } from './preview-import';

export const staffImportFeature: Feature = {
  useCases: { importMembers, previewImport, getImportTemplate },
};
