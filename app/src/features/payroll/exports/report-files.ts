import FileText from 'lucide-react-native/icons/file-text';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import Sheet from 'lucide-react-native/icons/sheet';

export const FILE_ICONS = {
  getReportCsv: Share,
  getWorkbook: Sheet,
  getPayrollCsv: FileText,
  printTimesheets: Printer,
};

/** A file goes by the name of its route. */
export type ReportFile = keyof typeof FILE_ICONS;
