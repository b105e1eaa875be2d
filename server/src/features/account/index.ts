import type { Feature } from '../../feature';
import { deleteAccount } from './delete-account';
import { deleteCompany, purgeJob } from './delete-company';
import { downloadMyData } from './download-my-data';

export const accountFeature: Feature = {
  useCases: { downloadMyData, deleteAccount, deleteCompany },
  jobs: [purgeJob],
};
