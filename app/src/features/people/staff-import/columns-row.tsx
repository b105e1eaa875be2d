import { mayRepeat, STAFF_COLUMNS, type StaffColumn } from '@attendance/contract';
import Columns3 from 'lucide-react-native/icons/columns-3';
import { useState, type ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useAction } from '#runtime';
import { Button, ListRow, Select, Sheet } from '#ui';
import { choiceStrings } from './choice-strings';
import { strings } from './strings';
import type { Revise, StaffFile } from './use-staff-file';

/** Says which columns are left out, and opens a sheet in which any can be given its meaning. */
export function ColumnsRow({ file, revise }: { file: StaffFile; revise: Revise }): ReactNode {
  const t = useStrings(choiceStrings);
  const labels = { ...useStrings(strings).details, ...t.otherColumns };
  const [draft, setDraft] = useState<Record<number, StaffColumn>>();
  const current =
    file.choices.columns ??
    Object.fromEntries(file.columns.map(({ number, holds }) => [number, holds]));
  const ignored = file.columns.filter(
    ({ number, title }) => title && current[number] === 'ignored',
  );
  const apply = useAction(async () => {
    // Other columns make other people of the rows, so earlier answers no longer hold.
    await revise(() => ({ columns: draft, answers: {}, answerAll: undefined }));
    setDraft(undefined);
  });

  function choose(number: number, holds: StaffColumn): void {
    const holder = file.columns.find(
      (column) => !mayRepeat(holds) && draft?.[column.number] === holds,
    );
    setDraft({ ...draft, ...(holder && { [holder.number]: 'ignored' }), [number]: holds });
  }

  return (
    <>
      <ListRow
        icon={Columns3}
        title={t.chooseColumns}
        subtitle={
          ignored.length > 0 ? t.ignored(ignored.map(({ title }) => title).join(', ')) : t.allRead
        }
        onPress={() => setDraft(current)}
      />
      {draft && (
        <Sheet
          title={t.chooseColumns}
          onClose={() => setDraft(undefined)}
          footer={<Button label={t.useColumns} busy={apply.busy} onPress={apply.run} />}
        >
          {file.columns.map(({ number, title, example }) => (
            <Select
              key={number}
              label={title || t.untitled(number)}
              hint={example ? t.example(example) : undefined}
              options={STAFF_COLUMNS.map((value) => ({ value, label: labels[value] }))}
              value={draft[number] ?? 'ignored'}
              onChange={(holds) => choose(number, holds)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
