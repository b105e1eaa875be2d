import type { LocalDate } from '@attendance/domain/calendar';
import type { ReactNode } from 'react';
import type { ButtonProps, TableSection } from '#ui';
import type { RotaBuilder } from './edits/use-builder';
import type { RotaEditor } from './edits/use-editor';
import type { PersonRow } from './week/rows';
import type { OpenShifts } from './week/use-open-shifts';
import type { RotaWords } from './week/use-rota-words';
import type { RotaWeek } from './week/use-week';

/** The week on screen, and all that reads or changes it. */
export interface RotaTools {
  week: RotaWeek;
  words: RotaWords;
  editor: RotaEditor;
  builder: RotaBuilder;
  open: OpenShifts;
}

/** What the desk's and the phone's screens each arrange. */
export interface RotaLayoutProps {
  tools: RotaTools;
  /** The one in the address. */
  date: LocalDate;
  /** The week's, or only that one. */
  dates: readonly LocalDate[];
  sections: TableSection<PersonRow>[];
  stepper: ReactNode;
  teamField: ReactNode;
  searchField: ReactNode;
  copyButton: ButtonProps;
  publishing: { button: ButtonProps; review: () => void };
  notices: ReactNode;
  empty: ReactNode;
  /** For the end of the list. */
  more: ReactNode;
}
