import SearchIcon from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStrings, useStrings } from '../i18n';
import { IconButton } from './button';
import { Icon } from './icon';
import { Text } from './text';
import { TextField, type TextFieldProps } from './text-field';

interface Search {
  /** It lags behind the typing rather than slowing it. */
  sought: string;
  /** Null while the list is too short to need it. */
  field: ReactNode;
}

export function useSearch(itemCount: number, searchableFrom = 8): Search {
  const [text, setText] = useState('');
  const isNeeded = itemCount >= searchableFrom || text !== '';
  return {
    sought: useDeferredValue(text),
    field: isNeeded ? <SearchField value={text} onChange={setText} /> : null,
  };
}

export function NothingFound(): ReactNode {
  return <Text color="muted">{useStrings(commonStrings).nothingFound}</Text>;
}

export function SearchField({
  value,
  onChange,
}: Pick<TextFieldProps, 'value' | 'onChange'>): ReactNode {
  const t = useStrings(commonStrings);
  const trailing = value ? (
    <IconButton label={t.clearSearch} icon={X} color="muted" onPress={() => onChange('')} />
  ) : (
    <View style={styles.searchIcon}>
      <Icon glyph={SearchIcon} color="muted" size={20} />
    </View>
  );
  return (
    <TextField
      label={t.search}
      hideLabel
      placeholder={t.search}
      inputMode="search"
      autoCorrect={false}
      autoCapitalize="none"
      value={value}
      onChange={onChange}
      trailing={trailing}
    />
  );
}

const styles = StyleSheet.create({ searchIcon: { paddingHorizontal: 14 } });
