import type { OpenShift } from '@attendance/contract';
import type { DateRange, LocalDate } from '@attendance/domain/calendar';
import { useState, type ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { useAction, useWrite } from '#runtime';
import { Button, Select, SidePanel, useToast } from '#ui';
import { OpenShiftForm } from './open-shift-form';
import { OpenShiftView } from './open-shift-view';
import type { PanelFrame } from './panel-frame';
import { strings } from './strings';

interface OpenShiftPanelProps {
  /** Of a new one. */
  date: LocalDate;
  teamId?: string;
  /** With none, it is the form for a new one. */
  shifts: readonly OpenShift[];
  /** The days whose open shifts can all be filled at once. */
  week?: DateRange;
  Frame?: PanelFrame;
  onClose: () => void;
}

export function OpenShiftPanel({
  date,
  teamId,
  shifts,
  week,
  Frame = SidePanel,
  onClose,
}: OpenShiftPanelProps): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const write = useWrite();
  const toast = useToast();
  const [chosenId, setChosenId] = useState<string>();
  const [form, setForm] = useState<{ like: OpenShift; isNew: boolean }>();
  // One that was just added is shown until the grid's selection moves.
  const [added, setAdded] = useState<{ shift: OpenShift; besideId: string | undefined }>();
  const shift =
    (added?.besideId === shifts[0]?.id ? added?.shift : undefined) ??
    shifts.find(({ id }) => id === chosenId) ??
    shifts[0];

  const filling = useAction(async (days: DateRange) => {
    const { left } = await write('fillOpenShifts', { body: { ...days, teamId } });
    toast(left > 0 ? t.partlyFilled(left) : t.filled);
    onClose();
  });

  if (!shift || form)
    return (
      <OpenShiftForm
        Frame={Frame}
        date={shift?.date ?? date}
        teamId={teamId}
        like={form?.like}
        isNew={form?.isNew ?? true}
        onSaved={(saved) => {
          if (saved.id !== shift?.id) setAdded({ shift: saved, besideId: shifts[0]?.id });
          setForm(undefined);
        }}
        onClose={shift ? () => setForm(undefined) : onClose}
      />
    );

  const chooser = shifts.length > 1 && (
    <Select
      label={t.whichShift}
      hideLabel
      options={shifts.map(({ id, date: day, block }, index) => ({
        value: id,
        label: `${index + 1}/${shifts.length} · ${format.day(day)} · ${format.timeSpan(block.start, block.end)}`,
      }))}
      value={shift.id}
      onChange={setChosenId}
    />
  );
  return (
    <OpenShiftView
      key={shift.id}
      Frame={Frame}
      shift={shift}
      chooser={chooser}
      onEdit={(like) => setForm({ like, isNew: false })}
      onGone={() => shifts.length <= 1 && onClose()}
      onClose={onClose}
    >
      {week && (
        <>
          <Button
            label={t.addAnother}
            look="plain"
            compact
            onPress={() => setForm({ like: shift, isNew: true })}
          />
          <Button
            label={t.fillAll}
            look="plain"
            compact
            busy={filling.busy}
            onPress={() => filling.run(week)}
          />
        </>
      )}
    </OpenShiftView>
  );
}
