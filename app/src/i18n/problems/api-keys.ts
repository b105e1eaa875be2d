import { MAX_API_KEYS } from '@attendance/contract';
import { translated } from '../translated';

export const apiKeyProblems = translated({
  en: { too_many_api_keys: `A company can have ${MAX_API_KEYS} API keys. Revoke one first.` },
  tr: {
    too_many_api_keys: `Bir şirkette en çok ${MAX_API_KEYS} API anahtarı olabilir. Önce birini iptal edin.`,
  },
});
