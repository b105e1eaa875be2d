import type { DisplayRow, Queryable } from '#db';
import type { DisplayCaller } from '../../../callers';
import { Refusal } from '../../../refusal';
import { readDisplay } from '../displays';

export async function readKiosk(db: Queryable, caller: DisplayCaller): Promise<DisplayRow> {
  const display = await readDisplay(db, caller);
  if (!display.kiosk) throw new Refusal('kiosk_off');
  return display;
}
