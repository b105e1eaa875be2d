import type { Feature } from '../../../feature';
import { getPayrollFile, previewPayrollFile } from './get-payroll-file';
import { setPayrollName } from './payroll-names';
import { getPayrollSettings, setPayrollSettings } from './payroll-settings';

export const payrollFilesFeature: Feature = {
  useCases: {
    getPayrollFile,
    previewPayrollFile,
    getPayrollSettings,
    setPayrollSettings,
    setPayrollName,
  },
};

export { putPayrollNames } from './payroll-names';
