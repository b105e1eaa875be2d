export { FILE_ICONS, type ReportFile } from './report-files';
export { SharingProgress } from './sharing-progress';
export { fileStrings } from './strings';
export { useMayShare } from './use-may-share';
export { useSharing, type Sharing } from './use-sharing';
