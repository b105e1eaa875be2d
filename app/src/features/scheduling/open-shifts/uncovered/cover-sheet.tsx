import type { OpenShift, Reply } from '@attendance/contract';
import { useState, type ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { useAction, useQuery, useWrite } from '#runtime';
import { Button, Column, ListRow, Sheet, Text, useToast } from '#ui';
import { usePlaceOf } from '../../schedules';
import { OpenShiftPanel } from '../open-shift-panel';
import { SheetFrame } from '../panel-frame';
import { strings } from '../strings';
import type { DaysOff } from './offer-cover';

interface CoverSheetProps {
  days: DaysOff;
  uncovered: Reply<'listUncoveredShifts'>;
  onClose: () => void;
}

export function CoverSheet({ days, uncovered, onClose }: CoverSheetProps): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const placeOf = usePlaceOf();
  const write = useWrite();
  const toast = useToast();
  const [opened, setOpened] = useState<OpenShift[]>();

  const finding = useAction(async () => {
    const { items } = await write('openUncoveredShifts', { body: days });
    if (items.length > 0) setOpened(items);
    else onClose();
  });
  const offering = useAction(async () => {
    await write('openUncoveredShifts', { body: { ...days, offered: true } });
    toast(t.offered);
    onClose();
  });
  if (opened) return <OpenedShifts days={days} opened={opened} onClose={onClose} />;

  return (
    <Sheet
      title={t.coverFor(format.person(uncovered.displayName))}
      onClose={onClose}
      footer={
        <>
          <Button label={t.findCover} busy={finding.busy} onPress={finding.run} />
          <Button label={t.offer} look="soft" busy={offering.busy} onPress={offering.run} />
          <Button label={t.notNow} look="plain" compact onPress={onClose} />
        </>
      }
    >
      <Text>{(uncovered.hasLeft ? t.leftBehind : t.uncovered)(uncovered.items.length)}</Text>
      <Column gap={0}>
        {uncovered.items.map(({ date, block, freeCount }) => (
          <ListRow
            key={date + block.start}
            title={`${format.day(date)} · ${format.timeSpan(block.start, block.end)}`}
            subtitle={placeOf(block)}
            trailing={<Text color="muted">{t.free(freeCount)}</Text>}
          />
        ))}
      </Column>
    </Sheet>
  );
}

/** One after another, until each is given or the sheet is closed. */
function OpenedShifts({
  days: { from, to },
  opened,
  onClose,
}: Omit<CoverSheetProps, 'uncovered'> & { opened: OpenShift[] }): ReactNode {
  const listed = useQuery('listOpenShifts', { query: { from, to } }).data?.items ?? [];
  const stillOpen = listed.filter(({ id }) => opened.some((shift) => shift.id === id));
  return (
    <OpenShiftPanel
      Frame={SheetFrame}
      date={from}
      // The list that was cached may be from before they were opened.
      shifts={stillOpen.length > 0 ? stillOpen : opened}
      onClose={onClose}
    />
  );
}
