import { filterByText } from '@attendance/domain/typed';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { commonStrings, useStrings } from '../i18n';
import { CheckRow } from './check-row';
import type { ChoiceProps } from './choice';
import { FieldFrame, useFieldBox } from './field-frame';
import { Icon } from './icon';
import { Divider } from './layout';
import { NothingFound, SearchField } from './search';
import { Sheet } from './sheet';
import { Text } from './text';
import { Touchable } from './touchable';

const SEARCHABLE_FROM = 13;

interface SelectProps<Value> extends ChoiceProps<Value> {
  /** For options that the server searches and cuts. */
  paging?: { onSearch: (search: string) => void; isBehind: boolean; more: ReactNode };
}

/** One of a list that opens in a sheet, with a search when it is long. */
export function Select<Value>({
  options,
  value,
  onChange,
  paging,
  ...frame
}: SelectProps<Value>): ReactNode {
  const t = useStrings(commonStrings);
  const box = useFieldBox(frame.error);
  const [search, setOwnSearch] = useState<string | null>(null);
  const chosen = options.find((option) => option.value === value)?.label ?? t.choose;
  const isLong = Boolean(paging) || options.length >= SEARCHABLE_FROM;

  function setSearch(text: string | null): void {
    setOwnSearch(text);
    paging?.onSearch(text ?? '');
  }

  function choose(choice: Value): void {
    setSearch(null);
    onChange(choice);
  }

  return (
    <FieldFrame {...frame}>
      <Touchable
        aria-label={`${frame.label}: ${chosen}`}
        onPress={() => setSearch('')}
        style={[box, { paddingHorizontal: 14, gap: 8 }]}
      >
        <Text style={{ flex: 1 }}>{chosen}</Text>
        <Icon glyph={ChevronDown} color="muted" size={20} />
      </Touchable>
      {search !== null && (
        <Sheet
          title={frame.label}
          onClose={() => setSearch(null)}
          holds={isLong ? 'long-list' : 'list'}
        >
          {isLong && <SearchField value={search} onChange={setSearch} />}
          <FlatList
            data={filterByText(options, search, ({ label, hint, keywords = [] }) =>
              [label, hint, ...keywords].join(' '),
            )}
            keyExtractor={(option) => String(option.value)}
            keyboardShouldPersistTaps="handled"
            ItemSeparatorComponent={Divider}
            ListEmptyComponent={paging?.isBehind ? null : NothingFound}
            ListFooterComponent={<>{paging?.more}</>}
            renderItem={({ item }) => (
              <CheckRow
                role="radio"
                label={item.label}
                hint={item.hint}
                value={item.value === value}
                onChange={() => choose(item.value)}
              />
            )}
          />
        </Sheet>
      )}
    </FieldFrame>
  );
}
