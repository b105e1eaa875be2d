export { jobChoiceStrings } from './strings';
export { useJobName } from './use-job-name';
export { JobSheet } from './job-buttons';
export { JOB_ON_ROTA, JobField } from './job-field';
export { JobButtons } from './job-buttons';
