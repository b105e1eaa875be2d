import type { Door } from '@attendance/contract';
import { MINUTE } from '@attendance/domain/calendar';
import KeyRound from 'lucide-react-native/icons/key-round';
import Pointer from 'lucide-react-native/icons/pointer';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStrings } from '#i18n';
import { useBackButton, useClient, useQuery, useSecond, useSignal } from '#runtime';
import { Button, Column, EmptyState, GUTTER, Notice, useIsWide } from '#ui';
import { QrStage } from '../../company/qr';
import { KioskPanel, useIsOnItsSide } from '../kiosk';
import { codeAt, endOfReserve } from './code-at';
import { DoorClock } from './door-clock';
import { DoorNotice } from './door-notice';
import { strings } from './strings';

interface DoorBoardProps {
  door: Door;
  /** The app lets its clock be some seconds out, which here would show a code before it is good. */
  clockErrorMs: number;
  isOnline: boolean;
  /** Without one, the browser lets the screen go dark. */
  needsTap: boolean;
}

export function DoorBoard({ door, clockErrorMs, isOnline, needsTap }: DoorBoardProps): ReactNode {
  const t = useStrings(strings);
  const now = useSecond() - clockErrorMs;
  const isDynamic = door.company.qrMode === 'dynamic';
  const reserve = useQuery('getReserveCodes', undefined, {
    enabled: isDynamic,
    everyMs: 10 * MINUTE,
  }).data;
  const people = useQuery('listKioskPeople', undefined, {
    enabled: door.kiosk,
    everyMs: 5 * MINUTE,
  });

  const waiting = useSignal(useClient().queue).waiting.length;
  const [isKioskOpen, setIsKioskOpen] = useState(false);

  const { width, height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const isOnItsSide = useIsOnItsSide();
  const margin = useIsWide() && !isOnItsSide ? 2 * GUTTER : GUTTER;
  const showsKiosk = door.kiosk && isKioskOpen;
  const isSideBySide = isOnItsSide ? !showsKiosk : width > height && width >= 640;
  const payload = codeAt(door, reserve, now);
  useBackButton(showsKiosk, () => setIsKioskOpen(false));

  function openKiosk(): void {
    setIsKioskOpen(true);
    void people.reload();
  }

  const code = payload ? (
    <QrStage payload={payload} changesInMs={isDynamic ? MINUTE - (now % MINUTE) : null} />
  ) : (
    <Column grow justify="center">
      {!isOnline && (
        <EmptyState
          icon={WifiOff}
          tone="attention"
          title={t.ranOut}
          body={t.ranOutAdvice(door.kiosk)}
        />
      )}
    </Column>
  );

  return (
    <Column
      role="main"
      grow
      gap={margin}
      style={{
        flexDirection: isSideBySide ? 'row' : 'column',
        padding: margin,
        paddingBottom: margin + bottom,
      }}
    >
      <Column
        grow
        justify="space-between"
        style={isSideBySide && { maxWidth: Math.max(420, width / 3) }}
      >
        {showsKiosk ? (
          <KioskPanel people={people} isOnline={isOnline} onClose={() => setIsKioskOpen(false)} />
        ) : (
          <>
            <DoorClock door={door} now={now} />
            {!isSideBySide && code}
            <Column>
              {needsTap && <Notice icon={Pointer} title={t.tapToStayOn} />}
              <DoorNotice
                isOnline={isOnline}
                codesUntil={payload && reserve ? endOfReserve(reserve) : null}
                waiting={waiting}
              />
              {door.kiosk && <Button label={t.openKiosk} icon={KeyRound} onPress={openKiosk} />}
            </Column>
          </>
        )}
      </Column>
      {isSideBySide && code}
    </Column>
  );
}
