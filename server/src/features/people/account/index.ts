import type { Feature } from '../../../feature';
import { deleteAccount } from './delete-account';
import { downloadMyData } from './download-my-data';
import { getMe } from './get-me';
import { updateMe } from './update-me';

export const accountFeature: Feature = {
  useCases: { getMe, updateMe, downloadMyData, deleteAccount },
};

export { presentMe } from './get-me';
