import Settings from 'lucide-react-native/icons/settings';
import { lazyScreen, SIGNED_IN, type AppFeature } from '../../../runtime';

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
    Settings: {
      path: 'settings',
      audiences: SIGNED_IN,
      component: lazyScreen(() => import('./settings-screen')),
      tab: { icon: Settings, label: { en: 'Settings', tr: 'Ayarlar' } },
    },
    EditName: {
      path: 'settings/name',
      audiences: SIGNED_IN,
      component: lazyScreen(() => import('./edit-name-screen')),
    },
    EditCompany: {
      path: 'settings/company',
      audiences: ['manager'],
      component: lazyScreen(() => import('./edit-company-screen')),
    },
    DeleteCompany: {
      path: 'settings/delete-company',
      audiences: ['manager'],
      component: lazyScreen(() => import('./delete-company-screen')),
    },
    // Store listings link to these two, so their paths must not change.
    DeleteAccount: {
      path: 'delete-account',
      audiences: ['visitor', ...SIGNED_IN],
      component: lazyScreen(() => import('./delete-account-screen')),
    },
    Privacy: {
      path: 'privacy',
      audiences: ['visitor', ...SIGNED_IN],
      component: lazyScreen(() => import('./privacy-screen')),
    },
  },
};
