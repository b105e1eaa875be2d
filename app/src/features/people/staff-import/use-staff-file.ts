import {
  routes,
  type FieldError,
  type ImportChoices,
  type StaffColumn,
  type Reply,
} from '@attendance/contract';
import { useRef, useState } from 'react';
import { failedWith } from '#client';
import { describeFailure, useFormat, useStrings } from '#i18n';
import { useAction, useClient, useDevice, type Action } from '#runtime';
import type { PickedFile } from '../../../device/ports';
import { strings } from './strings';

type Verdict =
  | { kind: 'good'; preview: Reply<'previewImport'> }
  | { kind: 'bad_rows'; problems: FieldError[] }
  | { kind: 'unread'; why: string };

/** What the manager has said about the file. Columns and rows go by their numbers. */
interface FileChoices extends Pick<ImportChoices, 'answerAll' | 'ratesFrom' | 'dateOrder'> {
  columns?: Record<number, StaffColumn>;
  answers?: Record<number, string>;
}

interface ChosenFile {
  name: string;
  bytes: Uint8Array;
  columns: Reply<'listImportColumns'>['items'];
  choices: FileChoices;
}

/** `isStale` while a newer choice waits for its preview. */
export type StaffFile = ChosenFile & Verdict & { isStale?: boolean };

/** Changes some choices, and settles once the preview shows them. */
export type Revise = (change: (choices: FileChoices) => FileChoices) => Promise<void>;

/** Android knows CSV files by the second name, and Windows by the last. */
const MEDIA_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  routes.getImportTemplate.download,
  'application/vnd.ms-excel',
];

const numbered = (choices: Record<number, string> = {}): string | undefined =>
  Object.entries(choices)
    .map((pair) => pair.join(':'))
    .join(',') || undefined;

export function requestFor({ bytes, choices }: ChosenFile): {
  body: Uint8Array;
  query: ImportChoices;
} {
  const { columns, answers } = choices;
  return {
    body: bytes,
    query: { ...choices, columns: numbered(columns), answers: numbered(answers) },
  };
}

/** The file that the manager chose, with what the server makes of it. */
export function useStaffFile(): [StaffFile | undefined, Action<[]>, Revise] {
  const t = useStrings(strings);
  const { language } = useFormat();
  const { api } = useClient();
  const { files } = useDevice();
  const [file, setFile] = useState<StaffFile>();
  // Choices can be made faster than previews come, and only the newest preview may show.
  const newest = useRef<ChosenFile>(undefined);

  async function judge(chosen: ChosenFile): Promise<void> {
    newest.current = chosen;
    const verdict = await api.call('previewImport', requestFor(chosen)).then(
      (preview): Verdict => ({ kind: 'good', preview }),
      (error: unknown): Verdict => {
        if (!failedWith(error, 'invalid_input')) throw error;
        return error.errors[0]?.row
          ? { kind: 'bad_rows', problems: error.errors }
          : { kind: 'unread', why: describeFailure(language, error) };
      },
    );
    if (newest.current === chosen) setFile({ ...chosen, ...verdict, isStale: false });
  }

  async function open(picked: PickedFile): Promise<void> {
    const blank = { name: picked.name, bytes: new Uint8Array(), columns: [], choices: {} };
    newest.current = blank;
    if (picked.size > routes.previewImport.upload.maxBytes)
      return setFile({ ...blank, kind: 'unread', why: t.tooLarge });
    try {
      const bytes = await picked.read();
      const { items } = await api.call('listImportColumns', { body: bytes });
      await judge({ ...blank, bytes, columns: items });
    } catch (error) {
      setFile({ ...blank, kind: 'unread', why: describeFailure(language, error) });
    }
  }

  const revise: Revise = async (change) => {
    if (!newest.current) return;
    const { choices } = newest.current;
    const revised = { ...newest.current, choices: { ...choices, ...change(choices) } };
    setFile((shown) => shown && { ...shown, isStale: true });
    try {
      await judge(revised);
    } catch (error) {
      if (newest.current === revised) {
        newest.current = file;
        setFile(file && { ...file, isStale: false });
      }
      throw error;
    }
  };

  const choose = useAction(async () => {
    const picked = await files.pick(MEDIA_TYPES);
    if (picked) await open(picked);
  });
  return [file, choose, revise];
}
