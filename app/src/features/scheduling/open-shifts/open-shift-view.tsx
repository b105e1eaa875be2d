import type { CoverEffect, OpenShift } from '@attendance/contract';
import { placeBlock } from '@attendance/domain/schedules';
import { useState, type ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { Pending, useAction, useMinute, useQuery, useWrite } from '#runtime';
import { Button, Column, Divider, Notice, Pill, Row, Text, useConfirm, useToast } from '#ui';
import { usePlaceOf } from '../schedules';
import { CandidateList } from './candidate-list';
import type { PanelFrame } from './panel-frame';
import { strings } from './strings';

interface OpenShiftViewProps {
  Frame: PanelFrame;
  shift: OpenShift;
  chooser: ReactNode;
  /** Further buttons. */
  children: ReactNode;
  onEdit: (latest: OpenShift) => void;
  /** It was given or removed. */
  onGone: () => void;
  onClose: () => void;
}

export function OpenShiftView({
  Frame,
  shift: listed,
  chooser,
  children,
  onEdit,
  onGone,
  onClose,
}: OpenShiftViewProps): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const placeOf = usePlaceOf();
  const write = useWrite();
  const toast = useToast();
  const confirm = useConfirm();
  const now = useMinute();
  const params = { id: listed.id };
  const candidates = useQuery('listCandidates', { params });
  const { items = [], claim, givesAsDraft, canChange } = candidates.data ?? {};
  const { shift = listed } = candidates.data ?? {};
  const { date, block, status, revision } = shift;
  const [chosenId, setChosenId] = useState<string>();
  const chosen =
    items.find(({ memberId }) => memberId === (chosenId ?? claim?.memberId)) ?? items[0];

  const giving = useAction(async ({ memberId, displayName }: CoverEffect) => {
    if (claim?.memberId === memberId)
      await write('approveClaim', { params: { id: claim.id }, body: {} });
    else await write('giveOpenShift', { params, body: { memberId }, revision });
    toast((givesAsDraft ? t.drafted : t.given)(displayName));
    onGone();
  });
  const offering = useAction(async () => {
    await write('updateOpenShift', { params, body: { offered: true }, revision });
    toast(t.offered);
  });
  const removing = useAction(async () => {
    const question = { title: t.removeTitle, body: t.removeBody, action: t.remove };
    if (status !== 'draft' && !(await confirm({ ...question, destructive: true }))) return;
    await write('removeOpenShift', { params, revision });
    onGone();
  });

  const { startAt, endAt } = placeBlock(format.wallClock, date, block);
  const isOver = endAt <= now;
  const about = [format.day(date), format.timeSpan(block.start, block.end), placeOf(block)];
  return (
    <Frame
      title={t.openShift}
      subtitle={about.filter(Boolean).join(' · ')}
      onClose={onClose}
      footer={
        <>
          {status === 'draft' && canChange && !isOver && (
            <Button
              label={t.offer}
              look="soft"
              compact
              busy={offering.busy}
              onPress={offering.run}
            />
          )}
          {chosen && (
            <Button
              label={t.giveTo(chosen.displayName)}
              compact
              busy={giving.busy}
              onPress={() => giving.run(chosen)}
            />
          )}
        </>
      }
    >
      {chooser}
      <Row wrap gap={8}>
        <Pill label={t.status[status]} tone={status === 'draft' ? 'neutral' : 'primary'} />
        {block.note ? <Text>{block.note}</Text> : null}
      </Row>
      {startAt <= now && <Notice tone="neutral" title={isOver ? t.over : t.begun} />}
      {!candidates.data && <Pending query={candidates} />}
      {candidates.data && !isOver && status !== 'taken' && (
        <CandidateList
          candidates={items}
          claimantId={claim?.memberId}
          chosenId={chosen?.memberId}
          onChoose={setChosenId}
        />
      )}
      <Column gap={0}>
        <Divider />
        {canChange && (
          <Row wrap gap={0} justify="space-evenly">
            <Button label={t.edit} look="plain" compact onPress={() => onEdit(shift)} />
            <Button
              label={t.remove}
              look="plain"
              compact
              busy={removing.busy}
              onPress={removing.run}
            />
          </Row>
        )}
        {children}
      </Column>
    </Frame>
  );
}
