import type { LockDifference } from '@attendance/contract';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { Loaded, useQuery } from '#runtime';
import { Button, Column, Notice, Sheet } from '#ui';
import { Finding } from './finding';
import { strings } from './strings';
import { useMoveWords } from './use-move-words';

const PEOPLE_AT_ONCE = 25;

export function Differences({ items }: { items: LockDifference[] }): ReactNode {
  const t = useStrings(strings);
  const { dayOfMonth } = useFormat();
  const words = useMoveWords();
  const [shown, setShown] = useState(PEOPLE_AT_ONCE);
  if (items.length === 0) return <Notice tone="primary" icon={Check} title={t.noDifferences} />;

  return (
    <Column gap={6}>
      <Notice title={t.peopleDiffer(items.length)} />
      {items.slice(0, shown).map((person) => (
        <Finding
          key={person.memberId}
          employee={person.employee}
          value={words.gain(person)}
          reasons={person.days.flatMap(({ date, lines }) =>
            lines.map((line) => `${dayOfMonth(date)} · ${words.line(line)}`),
          )}
        />
      ))}
      {items.length > shown && (
        <Button
          label={t.showMore(items.length - shown)}
          look="soft"
          compact
          onPress={() => setShown(2 * shown)}
        />
      )}
    </Column>
  );
}

/** Those of a lock that has been made. */
export function DifferencesSheet({ id, onClose }: { id: string; onClose: () => void }): ReactNode {
  const query = useQuery('listLockDifferences', { params: { id } });
  return (
    <Sheet title={useStrings(strings).differences} onClose={onClose}>
      <Loaded query={query}>{({ items }) => <Differences items={items} />}</Loaded>
    </Sheet>
  );
}
