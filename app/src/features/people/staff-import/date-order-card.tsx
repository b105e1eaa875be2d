import { DATE_ORDERS, type DateOrder } from '@attendance/contract';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useAction } from '#runtime';
import { Card, Choice } from '#ui';
import { strings } from './strings';
import type { Revise, StaffFile } from './use-staff-file';

/** Asks which of day and month comes first, where the file does not tell. */
export function DateOrderCard({ file, revise }: { file: StaffFile; revise: Revise }): ReactNode {
  const t = useStrings(strings);
  const choose = useAction((dateOrder: DateOrder | undefined) => revise(() => ({ dateOrder })));
  const isUnknown =
    file.kind === 'bad_rows' && file.problems.some(({ reason }) => reason === 'date_order_unknown');
  if (!isUnknown && !file.choices.dateOrder) return null;
  return (
    <Card>
      <Choice
        label={t.dateOrder}
        options={DATE_ORDERS.map((value) => ({ value, label: t.dateOrders[value] }))}
        value={file.choices.dateOrder}
        onChange={choose.run}
      />
    </Card>
  );
}
