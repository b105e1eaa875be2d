import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { FieldFrame, useFieldBox, type FieldProps } from './field-frame';
import { FONT_FAMILY } from './text';
import { RADIUS, TOUCH_SIZE, useColors } from './theme';

export interface TextFieldProps
  extends FieldProps<string>, Omit<TextInputProps, 'value' | 'onChange'> {
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A browser draws the focus ring around this, so that it takes in what trails the text. */
const FIELD_BOX: object = { dataSet: { fieldBox: true } };

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  onChange,
  trailing,
  style,
  ...input
}: TextFieldProps): ReactNode {
  const colors = useColors();
  return (
    <FieldFrame label={label} hideLabel={hideLabel} hint={hint} error={error}>
      <View {...FIELD_BOX} style={useFieldBox(error)}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.muted}
          onChangeText={onChange}
          {...input}
          onSubmitEditing={input.multiline ? undefined : input.onSubmitEditing}
          style={[styles.input, input.multiline && styles.multiline, { color: colors.text }, style]}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // Safari on a phone zooms the page in on any smaller text.
  input: {
    flex: 1,
    width: '100%',
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 14,
    borderRadius: RADIUS.control,
    fontFamily: FONT_FAMILY,
    fontSize: 16,
  },
  multiline: { minHeight: 112, paddingVertical: 12, textAlignVertical: 'top' },
});
