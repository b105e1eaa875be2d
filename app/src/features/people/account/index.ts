import Settings from 'lucide-react-native/icons/settings';
import { screenAt, type AppFeature } from '#runtime';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    Settings: undefined;
    EditName: undefined;
    EditCompany: undefined;
    DeleteCompany: undefined;
    Retention: undefined;
    DeleteAccount: undefined;
    Privacy: undefined;
  }
}

export const accountFeature: AppFeature = {
  screens: {
    Settings: screenAt('settings', 'user', () => import('./settings-screen'), {
      tab: { icon: Settings, label: { en: 'Settings', tr: 'Ayarlar' } },
    }),
    EditName: screenAt('settings/name', 'user', () => import('./edit-name-screen')),
    EditCompany: screenAt(
      'settings/company',
      'company.manage',
      () => import('./edit-company-screen'),
    ),
    Retention: screenAt('settings/retention', 'company.delete', () => import('./retention-screen')),
    DeleteCompany: screenAt(
      'settings/delete-company',
      'company.delete',
      () => import('./delete-company-screen'),
    ),
    // Store listings link to these two, so their paths must not change.
    DeleteAccount: screenAt('delete-account', 'anyone', () => import('./delete-account-screen')),
    Privacy: screenAt('privacy', 'anyone', () => import('./privacy-screen')),
  },
};

export { DownloadRow } from './download-row';
