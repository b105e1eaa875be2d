import Settings from 'lucide-react-native/icons/settings';
import { screenAt, SIGNED_IN, type AppFeature } from '#runtime';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    Settings: undefined;
    EditName: undefined;
    EditCompany: undefined;
    DeleteCompany: undefined;
    DeleteAccount: undefined;
    Privacy: undefined;
  }
}

export const accountFeature: AppFeature = {
  screens: {
    Settings: screenAt('settings', SIGNED_IN, () => import('./settings-screen'), {
      tab: { icon: Settings, label: { en: 'Settings', tr: 'Ayarlar' } },
    }),
    EditName: screenAt('settings/name', SIGNED_IN, () => import('./edit-name-screen')),
    EditCompany: screenAt('settings/company', ['manager'], () => import('./edit-company-screen')),
    DeleteCompany: screenAt(
      'settings/delete-company',
      ['manager'],
      () => import('./delete-company-screen'),
    ),
    // Store listings link to these two, so their paths must not change.
    DeleteAccount: screenAt(
      'delete-account',
      ['visitor', ...SIGNED_IN],
      () => import('./delete-account-screen'),
    ),
    Privacy: screenAt('privacy', ['visitor', ...SIGNED_IN], () => import('./privacy-screen')),
  },
};
