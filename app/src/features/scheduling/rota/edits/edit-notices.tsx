import { useIsFocused } from '@react-navigation/native';
import { identicalBlocks } from '@attendance/domain/schedules';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { commonStrings, describeReason, useFormat, useStrings } from '#i18n';
import { LastUpdated, useParams } from '#runtime';
import {
  Button,
  Column,
  GUTTER,
  RADIUS,
  Row,
  Text,
  TONES,
  useGrounds,
  type ButtonProps,
  type Tone,
} from '#ui';
import { strings } from '../strings';
import type { RotaWords } from '../week/use-rota-words';
import type { RotaWeek } from '../week/use-week';
import type { EditStep } from './outbox';
import type { RotaBuilder } from './use-builder';
import type { RotaEditor } from './use-editor';
import { useOutbox, watchedOutboxes } from './use-outbox';

const MOST_LISTED = 6;

export function listSome(items: string[], andMore: (count: number) => string): string[] {
  const rest = items.length - MOST_LISTED;
  return rest > 1 ? [...items.slice(0, MOST_LISTED), andMore(rest)] : items;
}

interface EditNoticeProps {
  tone: Tone;
  title: string;
  lines?: string[];
  actions?: ButtonProps[];
}

export function EditNotice({ tone, title, lines = [], actions = [] }: EditNoticeProps): ReactNode {
  const { ink, ground } = TONES[tone];
  return (
    <Row
      wrap
      gap={4}
      role={tone === 'error' ? 'alert' : 'status'}
      style={[useGrounds()[ground], { borderRadius: RADIUS.control, paddingLeft: GUTTER }]}
    >
      <Column grow gap={0} style={{ minWidth: 180, paddingVertical: 8, paddingRight: 8 }}>
        <Text variant="strong" color={ink}>
          {title}
        </Text>
        {lines.map((line) => (
          <Text key={line} variant="caption" color="text">
            {line}
          </Text>
        ))}
      </Column>
      {actions.map((action) => (
        <Button key={action.label} look="plain" compact {...action} />
      ))}
    </Row>
  );
}

interface EditNoticesProps {
  week: RotaWeek;
  editor: RotaEditor;
  words: RotaWords;
}

/** Edits that the server does not have: those that wait for it, and the oldest that it refused. */
export function EditNotices(props: EditNoticesProps): ReactNode {
  const t = useStrings(strings);
  const { steps, isStuck, query } = props.week;
  const outbox = useOutbox();
  const isInView = useIsFocused();
  useEffect(() => {
    if (isInView) watchedOutboxes.add(outbox);
    return () => void watchedOutboxes.delete(outbox);
  }, [outbox, isInView]);

  const refused = steps.find(({ refusal }) => refusal);
  const waiting = steps.reduce((sum, { days, refusal }) => sum + (refusal ? 0 : days.length), 0);
  return (
    <>
      {isStuck && waiting > 0 ? (
        <EditNotice tone="attention" title={t.unsent(waiting)} lines={[t.unsentBody]} />
      ) : (
        <LastUpdated query={query} />
      )}
      {refused && <RefusedStep key={refused.id} {...props} step={refused} />}
    </>
  );
}

function RefusedStep({
  step,
  week,
  editor,
  words,
}: EditNoticesProps & { step: EditStep }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const outbox = useOutbox();
  const [, setParams] = useParams<'Rota'>();
  const { reason, places = [] } = step.refusal ?? {};
  const isConflict = reason === 'changed_meanwhile';
  const changes = step.days.flatMap((edit) => {
    const cell = week.cellAt(edit);
    return cell ? { ...edit, cell } : [];
  });
  const isInSight = changes.length === step.days.length;
  // As when its reply was lost, and the app was then opened again.
  const isAsWished =
    isInSight && changes.every(({ cell, blocks }) => identicalBlocks(blocks, cell.blocks));
  const isMoot = isAsWished && changes.some(({ cell, revision }) => cell.revision > revision);
  const reload = useEffectEvent(() => void week.query.reload());
  useEffect(() => reload(), []);
  useEffect(() => {
    if (isMoot) outbox.drop(step.id);
  }, [isMoot, outbox, step.id]);

  const named = step.days.filter((_, place) => places.length === 0 || places.includes(place));
  const lines = named.map((edit) => {
    const [cell, yours] = [week.cellAt(edit), words.shifts(edit.blocks)];
    const day = [
      week.rowOf(edit.memberId)?.name,
      cell ? format.day(edit.date) : format.date(edit.date),
    ];
    const what = cell && isConflict ? t.yoursAndNow(yours, words.shifts(cell.blocks)) : yours;
    return `${day.filter(Boolean).join(', ')}: ${what}`;
  });

  function saveAgain(which: typeof changes): void {
    outbox.drop(step.id);
    editor.apply(which);
  }
  const others = changes.filter(
    ({ memberId, date }) => !named.some((day) => day.memberId === memberId && day.date === date),
  );
  // Half of a move would lose a shift or double it, but the rest of a wider edit still stands.
  const rest = step.days.length > 2 ? others : [];
  const drop = (): void => outbox.drop(step.id);
  const show = {
    label: t.showWeek,
    onPress: () => setParams({ date: step.days[0]?.date, team: 'all' }),
  };
  const actions =
    isConflict && isInSight
      ? [
          { label: t.useMine, onPress: () => saveAgain(changes) },
          { label: t.keepTheirs, onPress: () => saveAgain(rest) },
        ]
      : [
          ...(isInSight ? [] : [show]),
          ...(isInSight && rest.length > 0
            ? [{ label: t.saveTheRest, onPress: () => saveAgain(rest) }]
            : []),
          { label: t.dismiss, onPress: drop },
        ];

  return (
    <EditNotice
      tone="error"
      title={isConflict ? t.conflict : t.refused(describeReason(format.language, reason))}
      lines={listSome(lines, t.andMore)}
      actions={actions}
    />
  );
}

/** While a day that was taken up by a tap waits for the next. */
export function PlacingNotice({ builder }: { builder: RotaBuilder }): ReactNode {
  const t = { ...useStrings(commonStrings), ...useStrings(strings) };
  const { clipboard, escape } = builder;
  return (
    clipboard?.awaitsTap && (
      <EditNotice
        tone="primary"
        title={t.placing[clipboard.isCut ? 'move' : 'copy']}
        actions={[{ label: t.cancel, onPress: escape }]}
      />
    )
  );
}
