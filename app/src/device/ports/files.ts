import type { DownloadedFile } from '@attendance/contract';

export interface PickedFile {
  name: string;
  size: number;
  read(): Promise<Uint8Array>;
}

export interface Files {
  /** The share sheet, or a download where there is none. */
  share(file: DownloadedFile): Promise<void>;
  /** The share sheet, or the clipboard where there is none. */
  shareText(text: string): Promise<'shared' | 'copied' | 'cancelled'>;
  pick(mediaTypes: readonly string[]): Promise<PickedFile | null>;
  /** Erases the copies that sharing and picking left with the app, where they leave any. */
  eraseCopies?(): Promise<void>;
  /** Opens the print dialog on a self-contained page. */
  print(html: string): Promise<void>;
}
