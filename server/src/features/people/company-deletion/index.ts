import type { Feature } from '../../../feature';
import { deleteCompany } from './delete-company';
import { eraseCompaniesJob } from './erase-companies';
import { mailMembersJob } from './mail-members';
import { restoreCompany } from './restore-company';

export const companyDeletionFeature: Feature = {
  useCases: { deleteCompany, restoreCompany },
  jobs: [mailMembersJob, eraseCompaniesJob],
};

export { listDeletedCompanies } from './restorable';
export { listRestorable, restoreForManager } from './restore-for-manager';
