import { screenAt, type AppFeature } from '#runtime';

type FileParams = { month?: string; from?: string; to?: string; layout?: string } | undefined;

declare module '../../../runtime/screens' {
  interface ScreenParams {
    PayrollFile: FileParams;
    PayrollCodes: FileParams;
  }
}

export const payrollFilesFeature: AppFeature = {
  screens: {
    PayrollFile: screenAt(
      'reports/payroll-file',
      'payroll.read',
      () => import('./payroll-file-screen'),
      { keeps: ['period'] },
    ),
    PayrollCodes: screenAt(
      'reports/payroll-file/codes',
      'pay.manage',
      () => import('./codes-screen'),
      { keeps: ['period'] },
    ),
  },
};

export { LayoutProposal, PayrollFileRow } from './payroll-file-row';
export { usePayrollProgram } from './use-payroll-program';
