import type { KioskPerson } from '@attendance/contract';
import { byName, filterByText } from '@attendance/domain/typed';
import { memo, useDeferredValue, useMemo, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { useFormat, useStrings } from '#i18n';
import { Avatar, Divider, ListRow, SearchField, Text } from '#ui';
import { NameKeys } from './name-keys';
import { narrowNames } from './narrow-names';
import { strings } from './strings';
import { useNamesakeHint } from './use-namesake-hint';

interface NameStepProps {
  people: KioskPerson[];
  search: string;
  onSearch: (search: string) => void;
  pressed: string[];
  onPressed: (pressed: string[]) => void;
  onPick: (person: KioskPerson) => void;
}

/** Memoised, because the screen around it is drawn every second. */
export const NameStep = memo(function NameStep({
  people,
  search,
  onSearch,
  pressed,
  onPressed,
  onPick,
}: NameStepProps): ReactNode {
  const t = useStrings(strings);
  const { language } = useFormat();
  const hintOf = useNamesakeHint();
  const sought = useDeferredValue(search);
  const sorted = useMemo(() => [...people].sort(byName()), [people]);
  const { matches, question } = useMemo(
    () =>
      sought
        ? { matches: filterByText(sorted, sought, (person) => person.displayName), question: null }
        : narrowNames(sorted, pressed, language),
    [sorted, sought, pressed, language],
  );

  return (
    <>
      <SearchField value={search} onChange={onSearch} />
      {question ? (
        <NameKeys {...question} onPress={(key) => onPressed([...pressed, key])} />
      ) : (
        <FlatList
          data={matches}
          keyExtractor={({ id }) => id}
          windowSize={3}
          keyboardShouldPersistTaps="handled"
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={<Text color="muted">{t.notListed}</Text>}
          renderItem={({ item }) => (
            <ListRow
              leading={<Avatar name={item.displayName} />}
              title={item.displayName}
              subtitle={hintOf(item)}
              onPress={() => onPick(item)}
            />
          )}
        />
      )}
    </>
  );
});
