import isEqual from 'fast-deep-equal';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useState, type ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useMembership } from '#runtime';
import {
  Button,
  IconButton,
  Row,
  Text,
  themedStyles,
  TOUCH_SIZE,
  Touchable,
  useHasMouse,
  useIsWide,
} from '#ui';
import { DAY_OFF, paintOf, type Paint } from '../edits/use-hours-reader';
import type { RotaWords } from '../week/use-rota-words';
import { NamedShiftsSheet } from './named-shifts-sheet';
import { strings } from './strings';
import { useNamedShifts } from './use-named-shifts';

interface PaintBarProps {
  /** Left out where a tap paints at once, rather than takes up a brush. */
  brush?: Paint | null;
  onChange: (brush: Paint | null) => void;
  words: RotaWords;
}

const KEYS = 9;

/** The named shifts or, until there are any, the hours that the rota uses most. */
export const PaintBar = memo(function PaintBar({
  brush,
  onChange,
  words,
}: PaintBarProps): ReactNode {
  const t = useStrings(strings);
  const styles = useStyles();
  const hasMouse = useHasMouse();
  const isWide = useIsWide();
  const mayName = useMembership().may('hours.manage');
  const { items, proposed } = useNamedShifts();
  const [isNaming, setIsNaming] = useState(false);

  const shifts = items.length > 0 ? items : proposed.map((block) => ({ ...block, name: '' }));
  const brushes = shifts.map((shift, index) => ({
    key: isWide && shift.name && index < KEYS ? index + 1 : undefined,
    name: shift.name,
    hours: words.shifts([shift]),
    paint: paintOf(shift),
  }));
  const off = { key: undefined, name: words.shifts([]), hours: '', paint: DAY_OFF };

  return (
    <Row role="group" aria-label={t.paintWith} wrap gap={6} style={styles.bar}>
      {isWide && <Text variant="caption">{t.paintWith}</Text>}
      {[...brushes, off].map(({ key, name, hours, paint }, index) => {
        const isOn = isEqual(brush, paint);
        const faint = isOn ? 'onPrimary' : 'muted';
        return (
          <Touchable
            key={index}
            role={brush === undefined ? 'button' : 'checkbox'}
            aria-checked={brush === undefined ? undefined : isOn}
            onPress={() => onChange(isOn ? null : paint)}
            style={[
              styles.brush,
              hasMouse && isWide && styles.small,
              !isWide && styles.stacked,
              isOn && styles.on,
            ]}
          >
            {key && (
              <Text variant="label" color={faint}>
                {key}
              </Text>
            )}
            {name !== '' && (
              <Text variant="label" color={isOn ? 'onPrimary' : 'text'}>
                {name}
              </Text>
            )}
            {hours !== '' && (
              <Text variant={name ? 'caption' : 'label'} color={name || isOn ? faint : 'text'}>
                {hours}
              </Text>
            )}
          </Touchable>
        );
      })}
      {mayName &&
        (items.length > 0 ? (
          <IconButton
            label={t.namedShifts}
            icon={Pencil}
            color="muted"
            onPress={() => setIsNaming(true)}
          />
        ) : (
          <Button
            label={t.nameShifts}
            icon={Plus}
            look="plain"
            compact
            onPress={() => setIsNaming(true)}
          />
        ))}
      {isNaming && <NamedShiftsSheet words={words} onClose={() => setIsNaming(false)} />}
    </Row>
  );
});

const useStyles = themedStyles(({ card, line, primary }) => ({
  bar: { flexShrink: 1 },
  brush: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    maxWidth: '100%',
    paddingHorizontal: 10,
    borderWidth: 1,
    borderColor: line,
    borderRadius: 10,
    backgroundColor: card,
  },
  small: { minHeight: 32 },
  stacked: { flexGrow: 1, minWidth: '28%', flexDirection: 'column', gap: 0 },
  on: { backgroundColor: primary, borderColor: primary },
}));
