import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useGo, useMembership } from '#runtime';
import { Button, IconButton, Row, useIsWide } from '#ui';
import { strings } from './strings';

/** The roll call, and what the reader's tabs leave out: their own hours if they run the company, or else their teams' work. */
export function LiveLinks(): ReactNode {
  const t = useStrings(strings);
  const go = useGo();
  const hasSideBar = useIsWide();
  const runsCompany = useMembership().may('company.manage');

  return (
    <Row wrap gap={6} style={{ maxWidth: '100%' }}>
      <Button
        label={t.rollCall}
        icon={ClipboardCheck}
        look="soft"
        compact
        onPress={() => go.to('RollCall')}
      />
      {runsCompany && !hasSideBar && (
        <Button label={t.links.Rota} look="soft" compact onPress={() => go.to('Rota')} />
      )}
      {runsCompany && (
        <Row gap={0}>
          <Button label={t.myDay} look="soft" compact onPress={() => go.to('Today')} />
          <IconButton
            label={t.myMonth}
            icon={CalendarDays}
            color="primary"
            onPress={() => go.to('Month')}
          />
        </Row>
      )}
      {!runsCompany &&
        !hasSideBar &&
        (['Review', 'Rota', 'Timesheets', 'Reports'] as const).map((screen) => (
          <Button
            key={screen}
            label={t.links[screen]}
            look="soft"
            compact
            onPress={() => go.to(screen)}
          />
        ))}
    </Row>
  );
}
