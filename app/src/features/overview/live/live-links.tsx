import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useGo, useMembership } from '#runtime';
import { Button, IconButton, Row, useIsWide } from '#ui';
import { strings } from './strings';

/** What the reader's tabs leave out: their own hours if they run the company, or else their teams' work. */
export function LiveLinks(): ReactNode {
  const t = useStrings(strings);
  const go = useGo();
  const hasSideBar = useIsWide();

  if (useMembership().may('company.manage'))
    return (
      <Row gap={0}>
        <Button label={t.myDay} look="soft" compact onPress={() => go.to('Today')} />
        <IconButton
          label={t.myMonth}
          icon={CalendarDays}
          color="primary"
          onPress={() => go.to('Month')}
        />
      </Row>
    );
  return (
    !hasSideBar && (
      <Row wrap gap={8} style={{ maxWidth: '100%' }}>
        {(['Review', 'Rota', 'Reports'] as const).map((screen) => (
          <Button
            key={screen}
            label={t.links[screen]}
            look="soft"
            compact
            onPress={() => go.to(screen)}
          />
        ))}
      </Row>
    )
  );
}
