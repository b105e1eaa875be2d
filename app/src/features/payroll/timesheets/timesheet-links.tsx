import { periodOf, type Timesheet } from '@attendance/contract';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Diff from 'lucide-react-native/icons/diff';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { useAction, useClient, useDevice, useGo, useMembership, useToday } from '#runtime';
import { Button, Column, Row } from '#ui';
import { useMayShare } from '../exports';
import { strings } from './strings';

export function TimesheetLinks({ timesheet }: { timesheet: Timesheet }): ReactNode {
  const t = useStrings(strings);
  const { language } = useFormat();
  const { api } = useClient();
  const { files } = useDevice();
  const go = useGo();
  const mayShare = useMayShare();
  const today = useToday();
  const { may } = useMembership();
  const { memberId, from, to, lockedThrough } = timesheet;
  const mayAdd = may('shifts.review', memberId);
  const hasRemedy = mayAdd || may('shifts.work', memberId);
  const lastDay = to < today ? to : today;

  const printing = useAction(async () => {
    if (may('payroll.read') && !(await mayShare({ memberId, from, to }))) return;
    const page = await api.call('printTimesheet', { query: { memberId, from, to, language } });
    await files.print(new TextDecoder().decode(page.bytes));
  });

  return (
    <Column style={{ paddingBottom: 12 }}>
      <Row wrap justify="center" gap={0}>
        {hasRemedy && lastDay >= from && lastDay > (lockedThrough ?? '') && (
          <Button
            label={mayAdd ? t.addShift : t.askForShift}
            icon={CalendarPlus}
            look="plain"
            compact
            onPress={() => go.to('MissingShift', { date: lastDay, memberId })}
          />
        )}
        {may('pay.manage') && (
          <Button
            label={t.adjustments}
            icon={Diff}
            look="plain"
            compact
            onPress={() => go.to('Adjustments', { memberId, ...periodOf(timesheet) })}
          />
        )}
        {may('pay.read', memberId) && (
          <Button
            label={t.print}
            icon={Printer}
            look="plain"
            compact
            busy={printing.busy}
            onPress={printing.run}
          />
        )}
      </Row>
    </Column>
  );
}
