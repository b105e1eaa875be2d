import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { Button, Column, ListRow, Notice, Sheet } from '#ui';

interface AddEntryProps {
  label: string;
  offers: { title: string; add: () => void }[];
  /** What is wrong with the list as a whole. */
  error?: string;
}

/** The foot of a list of settings, which offers entries to start from. */
export function AddEntry({ label, offers, error }: AddEntryProps): ReactNode {
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Column style={{ marginBottom: 12 }}>
      {error ? <Notice tone="error" title={error} /> : null}
      {offers.length > 0 && (
        <Button label={label} icon={Plus} look="soft" compact onPress={() => setIsAdding(true)} />
      )}
      {isAdding && (
        <Sheet title={label} onClose={() => setIsAdding(false)}>
          <Column gap={0}>
            {offers.map(({ title, add }) => (
              <ListRow
                key={title}
                title={title}
                onPress={() => {
                  add();
                  setIsAdding(false);
                }}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </Column>
  );
}
