import type { TimesheetDay } from '@attendance/contract';
import { minutesOverRota, OFF_ROTA_MINUTES } from '@attendance/domain/timesheets';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { Notice } from '#ui';
import { strings } from '../strings';

/** Says in what way a day is far from the rota. */
export function OffRotaNotice({ day }: { day: TimesheetDay }): ReactNode {
  const t = useStrings(strings);
  const { duration } = useFormat();
  const excess = minutesOverRota(day);

  function describe(): string {
    if (day.blocks.length === 0) return t.offRota.dayOff;
    if (Math.abs(excess) <= OFF_ROTA_MINUTES) return t.offRota.start;
    return t.offRota[excess > 0 ? 'longer' : 'shorter'](duration(Math.abs(excess)));
  }
  return <Notice title={t.checks.off_rota} body={describe()} />;
}
