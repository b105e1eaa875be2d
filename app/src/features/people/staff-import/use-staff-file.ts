import { routes, type FieldError, type Reply } from '@attendance/contract';
import { useState } from 'react';
import { failedWith } from '#client';
import { describeFailure, useFormat, useStrings } from '#i18n';
import { useAction, useClient, useDevice, type Action } from '#runtime';
import type { PickedFile } from '../../../device/ports';
import { strings } from './strings';

type Verdict =
  | { kind: 'good'; bytes: Uint8Array; preview: Reply<'previewImport'> }
  | { kind: 'bad_rows'; problems: FieldError[] }
  | { kind: 'unread'; why: string };

export type StaffFile = Verdict & { name: string };

/** Android knows CSV files by the second name, and Windows by the last. */
const MEDIA_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  routes.getImportTemplate.download,
  'application/vnd.ms-excel',
];

/** The file that the manager chose, with what the server makes of it. */
export function useStaffFile(): [StaffFile | undefined, Action<[]>] {
  const t = useStrings(strings);
  const { language } = useFormat();
  const { api } = useClient();
  const { files } = useDevice();
  const [file, setFile] = useState<StaffFile>();

  async function judge(picked: PickedFile): Promise<Verdict> {
    if (picked.size > routes.previewImport.upload.maxBytes)
      return { kind: 'unread', why: t.tooLarge };
    try {
      const bytes = await picked.read();
      return { kind: 'good', bytes, preview: await api.call('previewImport', { body: bytes }) };
    } catch (error) {
      return failedWith(error, 'invalid_input') && error.errors[0]?.row
        ? { kind: 'bad_rows', problems: error.errors }
        : { kind: 'unread', why: describeFailure(language, error) };
    }
  }

  const choose = useAction(async () => {
    const picked = await files.pick(MEDIA_TYPES);
    if (picked) setFile({ name: picked.name, ...(await judge(picked)) });
  });
  return [file, choose];
}
