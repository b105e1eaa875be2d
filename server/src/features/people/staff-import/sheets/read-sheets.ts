import { readText } from './read-text';
import { readWorkbook } from './read-workbook';
import { refuseFile, type UploadedSheet } from './sheet';

const ZIP = '504b0304';
/** The container of .xls files, and of .xlsx files with a password. */
const COMPOUND_FILE = 'd0cf11e0';

/** Every table that an uploaded file might hold. */
export async function readSheets(file: Uint8Array): Promise<UploadedSheet[]> {
  const bytes = Buffer.from(file.buffer, file.byteOffset, file.byteLength);
  const signature = bytes.toString('hex', 0, 4);
  if (signature === COMPOUND_FILE) throw refuseFile('not_a_workbook');
  return signature === ZIP ? readWorkbook(bytes) : readText(bytes);
}
