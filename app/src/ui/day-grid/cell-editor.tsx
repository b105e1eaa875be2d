import { useRef, useState, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { FONT_FAMILY, Text } from '../text';
import { themedStyles } from '../themed-styles';
import type { GridEditing } from './editing';
import type { GridKeyEvent } from './keys';
import type { GridRange } from './layout';

interface CellEditorProps {
  firstText: string;
  hintSide: 'above' | 'below';
  editing: GridEditing;
  range: GridRange;
  /** With the key that ended it, unless the focus has gone elsewhere. */
  onEnd: (key?: string) => void;
}

/** A field over a cell, as in a spreadsheet: Enter, Tab or an arrow enters the text, and Escape drops it. */
export function CellEditor({
  firstText,
  hintSide,
  editing,
  range,
  onEnd,
}: CellEditorProps): ReactNode {
  const styles = useStyles();
  const [text, setText] = useState(firstText);
  const hasEnded = useRef(false);
  const { words, isValid } = editing.describe(text);

  function end(isEntered: boolean, key?: string): void {
    if (hasEnded.current) return;
    hasEnded.current = true;
    if (isEntered && text.trim()) editing.onType(text, range);
    onEnd(key);
  }

  function onKeyPress(event: GridKeyEvent): void {
    const key = event.key === 'Tab' ? (event.shiftKey ? 'ArrowLeft' : 'ArrowRight') : event.key;
    if (key === 'Escape') return end(false, key);
    if (key !== 'Enter' && !key.startsWith('Arrow')) return;
    if (isValid || event.key === 'Enter') event.preventDefault();
    if (isValid) end(true, key);
  }

  return (
    <View style={styles.editor}>
      <TextInput
        autoFocus
        aria-label={editing.fieldLabel}
        aria-invalid={!isValid}
        autoComplete="off"
        autoCorrect={false}
        value={text}
        onChangeText={setText}
        onKeyPress={onKeyPress as never}
        onBlur={() => end(true)}
        style={styles.input}
      />
      <View aria-live="polite" style={[styles.hint, styles[hintSide]]}>
        <Text variant="caption" color={isValid ? 'text' : 'muted'}>
          {words}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ card, text, outline }) => ({
  editor: { position: 'absolute', inset: 2 },
  input: {
    height: '100%',
    paddingHorizontal: 8,
    borderRadius: 6,
    backgroundColor: card,
    color: text,
    fontFamily: FONT_FAMILY,
    fontSize: 13,
    fontWeight: '600',
    outlineWidth: 0,
  },
  above: { bottom: '100%' },
  below: { top: '100%' },
  hint: {
    position: 'absolute',

    right: -2,
    width: 210,
    marginVertical: 6,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: outline,
    borderRadius: 8,
    backgroundColor: card,
    boxShadow: '0 4px 14px rgba(0, 0, 0, 0.16)',
  },
}));
