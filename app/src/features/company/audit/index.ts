import { screenAt, type AppFeature } from '#runtime';

declare module '../../../runtime/screens' {
  interface ScreenParams {
    Audit:
      | Partial<Record<'memberId' | 'actorId' | 'topic' | 'month' | 'from' | 'to', string>>
      | undefined;
  }
}

export const auditFeature: AppFeature = {
  screens: {
    Audit: screenAt('audit', 'pay.read', () => import('./audit-screen'), {
      parentPath: 'settings',
    }),
  },
};

export { AuditLogRow } from './audit-log-row';
