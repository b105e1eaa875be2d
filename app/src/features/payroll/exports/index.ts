export { FILE_ICONS, type ReportFile } from './report-files';
export { SharingProgress } from './sharing-progress';
export { fileStrings } from './strings';
export { useSharing, type Sharing } from './use-sharing';
