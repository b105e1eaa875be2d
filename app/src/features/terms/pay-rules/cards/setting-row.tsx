import type { PayPolicy } from '@attendance/domain/pay';
import type { PaySetting } from '@attendance/domain/pay-examples';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import { Children, type ReactNode } from 'react';
import { useStrings } from '#i18n';
import type { FieldBinding } from '#runtime';
import { Column, IconButton, Row } from '#ui';
import { SentenceRow } from '../sentences/sentence-row';
import { SettingExample } from '../sentences/setting-example';
import { useSettingSentence } from '../sentences/use-setting-sentence';
import { strings } from '../strings';
import type { PolicyForm } from '../typed-policy';

/** The form, and which one of its settings is unfolded. */
export interface PolicyEditor {
  form: PolicyForm;
  soFar: PayPolicy;
  open: PaySetting | null;
  setOpen: (setting: PaySetting | null) => void;
}

interface SettingRowProps {
  editor: PolicyEditor;
  setting: PaySetting;
  warning?: string | false;
  /** Its fields. */
  children: ReactNode;
}

/** A setting as a sentence, which unfolds to its fields and a worked example. */
export function SettingRow({ editor, setting, warning, children }: SettingRowProps): ReactNode {
  const { form, soFar, open, setOpen } = editor;
  const sentence = useSettingSentence()(soFar, setting);
  const isChosen = open?.key === setting.key && open.index === setting.index;
  const policy = isChosen && form.read();

  return (
    <SentenceRow
      sentence={sentence}
      warning={warning}
      isOpen={isChosen || hasError(form, setting)}
      onToggle={() => setOpen(isChosen ? null : setting)}
    >
      {/* A row that an error opened stays open once the error is corrected. */}
      <Column onFocus={isChosen ? undefined : () => setOpen(setting)}>{children}</Column>
      {policy && <SettingExample policy={policy} setting={setting} />}
      {setting.index !== undefined && (
        <EntryButtons editor={editor} list={setting.key} index={setting.index} />
      )}
    </SentenceRow>
  );
}

function hasError(form: PolicyForm, { key, index }: PaySetting): boolean {
  const paths =
    index === undefined
      ? [key]
      : Object.keys(form.values[key][index] ?? {}).map((name) => `${key}.${index}.${name}`);
  return paths.some((path) => form.field(path as typeof key).error);
}

type ListKey = Extract<PaySetting, { index: number }>['key'];

function EntryButtons({
  editor,
  list,
  index,
}: {
  editor: PolicyEditor;
  list: ListKey;
  index: number;
}): ReactNode {
  const t = useStrings(strings);
  const { value: entries, onChange } = editor.form.field(list) as FieldBinding<unknown[]>;
  const isOrdered =
    list === 'rules' || (list === 'premiums' && editor.soFar.premiums[index]?.group);

  function moveTo(place: number | null): void {
    const others = entries.filter((_, other) => other !== index);
    if (place !== null) others.splice(place, 0, entries[index]);
    onChange(others);
    editor.setOpen(place === null ? null : { key: list, index: place });
  }

  return (
    <Row gap={0} justify="flex-end">
      {isOrdered && index > 0 ? (
        <IconButton label={t.moveUp} icon={ArrowUp} onPress={() => moveTo(index - 1)} />
      ) : null}
      {isOrdered && index < entries.length - 1 ? (
        <IconButton label={t.moveDown} icon={ArrowDown} onPress={() => moveTo(index + 1)} />
      ) : null}
      <IconButton label={t.removeRule} icon={Trash} color="error" onPress={() => moveTo(null)} />
    </Row>
  );
}

/** Fields that share a line where there is room. */
export function SideBySide({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row wrap align="flex-start">
      {Children.map(
        children,
        (child) => child && <Column style={{ flexGrow: 1, flexBasis: 150 }}>{child}</Column>,
      )}
    </Row>
  );
}
