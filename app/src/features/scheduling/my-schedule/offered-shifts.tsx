import type { OpenShift } from '@attendance/contract';
import { timesOf } from '@attendance/domain/schedules';
import { useState, type ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useAction, useQuery, useWrite } from '#runtime';
import { Button, Column, Heading, ListCard, Row, Text, useConfirm, useToast } from '#ui';
import { usePlaceOf } from '../schedules';
import { useCoverWords } from '../swaps';
import { strings } from './strings';

const SHOWN_AT_FIRST = 3;

/** The open shifts that the reader is free to take, if there are any. */
export function OfferedShifts(): ReactNode {
  const t = useStrings(strings);
  const words = useCoverWords();
  const placeOf = usePlaceOf();
  const write = useWrite();
  const confirm = useConfirm();
  const toast = useToast();
  const [showsAll, setShowsAll] = useState(false);
  const offered = useQuery('listOpenShifts', { query: { toTake: true } }).data?.items ?? [];

  const claiming = useAction(async ({ id, revision, date, block, needsApproval }: OpenShift) => {
    const question = {
      title: t.takeTitle,
      body: `${words.shift(date, [block])}. ${needsApproval ? t.askBody : t.takeBody}`,
      action: needsApproval ? t.askFor : t.take,
    };
    if (!(await confirm(question))) return;
    const { status } = await write('claimOpenShift', { params: { id }, revision });
    toast(status === 'approved' ? t.yours : t.asked);
  });
  if (offered.length === 0) return null;

  const shown = showsAll ? offered : offered.slice(0, SHOWN_AT_FIRST);
  return (
    <>
      <Heading>{t.openShifts}</Heading>
      <ListCard>
        {shown.map((shift) => (
          <Row key={shift.id} wrap gap={8} style={{ paddingVertical: 10 }}>
            <Column gap={0} style={{ flexGrow: 1, flexShrink: 1, flexBasis: 160 }}>
              <Text variant="strong">{words.shift(shift.date, [timesOf(shift.block)])}</Text>
              {[placeOf(shift.block), shift.block.note].filter(Boolean).map((line) => (
                <Text key={line} variant="caption">
                  {line}
                </Text>
              ))}
            </Column>
            <Button
              label={shift.needsApproval ? t.askFor : t.take}
              look="soft"
              compact
              disabled={claiming.busy}
              onPress={() => claiming.run(shift)}
            />
          </Row>
        ))}
        {shown.length < offered.length && (
          <Button
            label={t.showAll(offered.length)}
            look="plain"
            compact
            onPress={() => setShowsAll(true)}
          />
        )}
      </ListCard>
    </>
  );
}
