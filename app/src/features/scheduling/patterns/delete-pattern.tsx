import type { Pattern } from '@attendance/contract';
import { filterByText } from '@attendance/domain/typed';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { useFormat, useStrings } from '#i18n';
import { RemoveButton, useGo, useToday, useWrite, type Form } from '#runtime';
import { Button, Divider, ListRow, SearchField, Sheet, Text } from '#ui';
import { patternStrings } from './strings';

const SEARCHABLE_FROM = 9;

interface DeletePatternProps {
  form: Pick<Form, 'abandon'>;
  pattern: Pick<Pattern, 'id' | 'name' | 'members'> & Partial<Pattern>;
}

/** While anyone follows the pattern, it lists them instead, each leading to their hours. */
export function DeletePattern({ form, pattern }: DeletePatternProps): ReactNode {
  const t = useStrings(patternStrings);
  const format = useFormat();
  const write = useWrite();
  const go = useGo();
  const today = useToday();
  const [search, setSearch] = useState<string | null>(null);
  const { id, name, members, everUsed, changesOn, revision } = pattern;

  if (members.length === 0) {
    const consequences = [everUsed ? t.deleteBody : t.neverUsed];
    if (changesOn) consequences.push(t.dropsEdit(format.date(changesOn)));
    return (
      <RemoveButton
        label={t.delete}
        question={t.deleteTitle(name)}
        consequence={consequences.join(' ')}
        form={form}
        remove={() => write('archivePattern', { params: { id }, revision })}
      />
    );
  }

  function openHoursOf(memberId: string): void {
    setSearch(null);
    go.to('MemberSchedule', { memberId });
  }

  const isLong = members.length >= SEARCHABLE_FROM;
  return (
    <>
      <Button label={t.delete} icon={Trash} look="danger" compact onPress={() => setSearch('')} />
      {search !== null && (
        <Sheet
          title={t.inUse(name)}
          holds={isLong ? 'long-list' : 'list'}
          onClose={() => setSearch(null)}
        >
          <Text>{t.inUseBody(new Set(members.map((member) => member.id)).size)}</Text>
          {isLong && <SearchField value={search} onChange={setSearch} />}
          <FlatList
            data={filterByText(members, search, ({ displayName }) => displayName)}
            keyExtractor={(member) => member.id + member.from}
            keyboardShouldPersistTaps="handled"
            ItemSeparatorComponent={Divider}
            renderItem={({ item }) => (
              <ListRow
                title={item.displayName}
                subtitle={(item.from > today ? t.startsIt : t.followsIt)(format.date(item.from))}
                onPress={() => openHoursOf(item.id)}
              />
            )}
          />
        </Sheet>
      )}
    </>
  );
}
