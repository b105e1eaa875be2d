import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { failedWith, isRefusal } from '#client';
import { describeFailure, useFormat, useStrings } from '#i18n';
import { useAction, useWrite } from '#runtime';
import {
  Button,
  CheckRow,
  Column,
  Heading,
  Notice,
  Sheet,
  Text,
  useConfirm,
  useStableCallback,
  useToast,
} from '#ui';
import { dayKey } from '../edits/outbox';
import { discarded } from '../edits/plan-changes';
import { useOutbox } from '../edits/use-outbox';
import type { RotaTools } from '../layout-props';
import { byMember } from '../week/rows';
import { strings } from './strings';
import { useReviewLines, type ReviewLine } from './use-review-lines';

export interface PublishSheetProps extends Omit<RotaTools, 'builder'> {
  onClose: () => void;
}

/** Lists the warnings and the changes, and publishes just those that it lists, or counts as beyond the page. */
export function PublishSheet({ onClose, ...tools }: PublishSheetProps): ReactNode {
  const { week, editor, open } = tools;
  const t = useStrings(strings);
  const { language } = useFormat();
  const toast = useToast();
  const confirm = useConfirm();
  const write = useWrite();
  const outbox = useOutbox();
  const lines = useReviewLines(tools);
  const [problem, setProblem] = useState<string>();
  const [trimOverlaps, setTrimOverlaps] = useState<boolean>();
  const { from, to, teamId, others } = week;
  const { drafts, draftCount } = week.sums;
  const count = draftCount + open.drafts.length;
  const withUnseen = draftCount > drafts.length;

  const publishing = useAction(
    async () => {
      await outbox.flush();
      const { steps, saved } = outbox.state.get();
      if (steps.some(({ refusal }) => !refusal)) return setProblem(t.notAllSaved);
      const days = drafts.map(({ memberId, date, revision }) => ({
        memberId,
        date,
        revision: Math.max(revision, saved.get(dayKey({ memberId, date }))?.revision ?? 0),
      }));
      await write('publishRota', {
        body: { from, to, teamId, days, withUnseen, trimOverlaps },
      });
      await week.query.reload();
      toast(t.done);
      onClose();
    },
    (error) => {
      if (isRefusal(error) && error.errors[0]?.reason === 'overlaps_other_day')
        setTrimOverlaps(false);
      setProblem(
        failedWith(error, 'changed_meanwhile')
          ? t.changedMeanwhile
          : describeFailure(language, error),
      );
    },
  );

  const discarding = useAction(
    async () => {
      await outbox.flush();
      await write('discardRotaDrafts', { body: { from, to, teamId } });
      await week.query.reload();
      onClose();
    },
    (error) => setProblem(describeFailure(language, error)),
  );
  const apply = useStableCallback(editor.apply);
  async function discard(): Promise<void> {
    const question = {
      title: t.discardTitle(draftCount),
      body: withUnseen ? t.discardUnseenBody : t.discardBody,
      action: t.discard,
      destructive: true,
    };
    if (!(await confirm(question))) return;
    if (withUnseen) return discarding.run();
    apply(drafts.map(discarded));
    onClose();
  }

  return (
    <Sheet
      title={count > 0 ? t.publish(count) : t.warnings}
      holds="list"
      onClose={onClose}
      footer={
        count > 0 && (
          <>
            {problem && <Notice tone="error" title={problem} />}
            {trimOverlaps !== undefined && (
              <CheckRow label={t.trim} value={trimOverlaps} onChange={setTrimOverlaps} />
            )}
            <Button label={t.confirm} busy={publishing.busy} onPress={publishing.run} />
            {draftCount > 0 && (
              <Button
                label={t.discard}
                look="plain"
                compact
                busy={discarding.busy}
                onPress={discard}
              />
            )}
          </>
        )
      }
    >
      <FlatList
        tabIndex={0}
        data={lines}
        initialNumToRender={24}
        renderItem={renderLine}
        ListHeaderComponent={
          draftCount > 0 ? (
            <Text color="muted">
              {t.willTell(byMember(drafts).size + (others?.withDrafts ?? 0))}
              {withUnseen && ` ${t.alsoUnseen(draftCount - drafts.length)}`}
            </Text>
          ) : null
        }
      />
    </Sheet>
  );
}

function renderLine({ item: { title, details, color } }: { item: ReviewLine }): ReactElement {
  if (!details) return <Heading style={{ marginTop: 16 }}>{title}</Heading>;
  return (
    <Column gap={0} style={{ marginTop: 8 }}>
      <Text variant="strong">{title}</Text>
      <Text variant="caption" color={color}>
        {details.join('\n')}
      </Text>
    </Column>
  );
}
