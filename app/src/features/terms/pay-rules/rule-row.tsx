import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import type { FieldBinding } from '#runtime';
import { Column, Icon, IconButton, ListRow, Row, Text, TextField, Touchable } from '#ui';
import { strings } from './strings';

interface RuleRowProps {
  sentence: string;
  neverApplies: boolean;
  mult: FieldBinding<string>;
  /** It has no value for a kind of rule with no threshold. */
  hours: FieldBinding<string | undefined>;
  isOpen: boolean;
  onToggle: () => void;
  onMoveUp: (() => void) | undefined;
  onMoveDown: (() => void) | undefined;
  onRemove: () => void;
}

const SHARING_A_LINE = { flexGrow: 1, flexBasis: 150 };

export function RuleRow(props: RuleRowProps): ReactNode {
  const { sentence, neverApplies, mult, hours, onToggle, onMoveUp, onMoveDown, onRemove } = props;
  const t = useStrings(strings);
  const isOpen = props.isOpen || Boolean(mult.error ?? hours.error);

  return (
    <Column gap={0}>
      <Touchable aria-expanded={isOpen} onPress={onToggle}>
        <ListRow
          title={`${sentence}: ${mult.value}×`}
          trailing={<Icon glyph={isOpen ? ChevronUp : ChevronDown} color="muted" size={18} />}
        />
      </Touchable>
      {neverApplies && (
        <Text variant="caption" color="attention" style={{ marginBottom: 12 }}>
          {t.neverApplies}
        </Text>
      )}
      {isOpen && (
        // A row that an error opened stays open once the error is corrected.
        <Column gap={4} onFocus={props.isOpen ? undefined : onToggle}>
          <Row wrap align="flex-start">
            {hours.value !== undefined && (
              <Column style={SHARING_A_LINE}>
                <TextField
                  label={t.afterHours}
                  keyboardType="numbers-and-punctuation"
                  {...hours}
                  value={hours.value}
                />
              </Column>
            )}
            <Column style={SHARING_A_LINE}>
              <TextField label={t.multiplier} inputMode="decimal" {...mult} />
            </Column>
          </Row>
          <Row gap={0} justify="flex-end">
            {onMoveUp && <IconButton label={t.moveUp} icon={ArrowUp} onPress={onMoveUp} />}
            {onMoveDown && <IconButton label={t.moveDown} icon={ArrowDown} onPress={onMoveDown} />}
            <IconButton label={t.removeRule} icon={Trash} color="error" onPress={onRemove} />
          </Row>
        </Column>
      )}
    </Column>
  );
}
