import isEqual from 'fast-deep-equal';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactNode } from 'react';
import { Platform, Text, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStrings } from '#i18n';
import { FONT_FAMILY, Icon, themedStyles, useGrounds } from '#ui';
import { strings } from '../strings';
import type { ChipFace } from './use-rota-words';

interface ShiftChipProps {
  face: ChipFace;
  /** On a phone, where its lines may wrap. */
  isLarge?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function describeFace({ title, detail, look, isDraft }: ChipFace, draft: string): string {
  return [title, look !== 'emptied' && detail, isDraft && draft].filter(Boolean).join(', ');
}

/** A day's shift, leave or unavailability. A draft has a dashed edge. */
export const ShiftChip = memo(Chip, isEqual);

function Chip({ face, isLarge, style }: ShiftChipProps): ReactNode {
  const { title, detail, look, ground, isDraft } = face;
  const t = useStrings(strings);
  const styles = useStyles();
  const grounds = useGrounds();
  const isWarned = look === 'warned';
  const second = detail !== '' && (
    <Text
      numberOfLines={isLarge ? 2 : 1}
      style={[
        styles.detail,
        isLarge && styles.largeDetail,
        face.isSplit && [styles.title, isLarge && styles.largeTitle],
        isWarned && styles.warning,
        look === 'emptied' && styles.struck,
      ]}
    >
      {detail}
    </Text>
  );

  return (
    <View
      role="img"
      aria-label={describeFace(face, t.draft)}
      style={[
        styles.chip,
        look === 'shift' ? !isDraft && grounds[ground] : styles[look],
        isDraft && (isWarned ? styles.warnedDraft : styles.draft),
        style,
      ]}
    >
      <Text
        numberOfLines={isLarge ? 2 : 1}
        style={[
          styles.title,
          isLarge && styles.largeTitle,
          look !== 'shift' && !isWarned && styles.faint,
        ]}
      >
        {title}
      </Text>
      {isWarned ? (
        <View style={styles.line}>
          <Icon glyph={TriangleAlert} color="attention" size={11} />
          {second}
        </View>
      ) : (
        second
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    justifyContent: 'center',
    paddingLeft: 7,
    paddingRight: 2,
    borderRadius: 8,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  draft: { borderStyle: 'dashed', borderColor: colors.primary },
  warnedDraft: { borderStyle: 'dashed', borderColor: colors.attention },
  warned: { backgroundColor: colors.attentionSoft },
  emptied: { borderColor: colors.outline },
  away: {
    backgroundColor: colors.background,
    ...Platform.select<object>({
      web: {
        backgroundImage: `repeating-linear-gradient(135deg, ${colors.line}99 0 5px, transparent 5px 11px)`,
      },
    }),
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  title: {
    fontFamily: FONT_FAMILY,
    fontSize: 12.5,
    lineHeight: 16,
    fontWeight: '600',
    color: colors.text,
  },
  largeTitle: { fontSize: 15, lineHeight: 20 },
  largeDetail: { fontSize: 13, lineHeight: 17 },
  faint: { fontWeight: '400', color: colors.muted },
  detail: {
    fontFamily: FONT_FAMILY,
    fontSize: 11,
    lineHeight: 15,
    flexShrink: 1,
    color: colors.muted,
  },
  warning: { color: colors.attention },
  struck: { textDecorationLine: 'line-through' },
}));
