import type { CoverEffect } from '@attendance/contract';
import { filterByText } from '@attendance/domain/typed';
import { useState, type ReactNode } from 'react';
import { useFormat, useStrings, type Format } from '#i18n';
import { useMembership } from '#runtime';
import { Button, CheckMark, Column, Divider, Notice, Row, Text, Touchable, useSearch } from '#ui';
import { useWarningText } from '../limits';
import { strings } from './strings';

const SHOWN_AT_FIRST = 6;
/** The search finds the rest. */
const MOST_SHOWN = 50;

interface CandidateListProps {
  candidates: readonly CoverEffect[];
  claimantId: string | undefined;
  chosenId: string | undefined;
  onChoose: (memberId: string) => void;
}

export function CandidateList({
  candidates,
  claimantId,
  chosenId,
  onChoose,
}: CandidateListProps): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const warningText = useWarningText();
  const seesPay = useMembership().may('pay.manage');
  const [showsAll, setShowsAll] = useState(false);
  const search = useSearch(showsAll ? candidates.length : 0, 20);
  if (candidates.length === 0)
    return <Notice tone="neutral" title={t.nobody} body={t.nobodyBody} />;

  const shown = filterByText(candidates, search.sought, ({ displayName }) => displayName).filter(
    ({ memberId }, place) =>
      place < (showsAll ? MOST_SHOWN : SHOWN_AT_FIRST) || memberId === chosenId,
  );
  const title = seesPay ? t.whoAndCost : t.who;
  return (
    <Column gap={4}>
      <Text variant="caption">{title}</Text>
      {search.field}
      <Column role="radiogroup" aria-label={title} gap={0}>
        {shown.map((candidate) => {
          const { memberId, displayName, cost, warnings } = candidate;
          const isChosen = memberId === chosenId;
          return (
            <Touchable
              key={memberId}
              role="radio"
              aria-checked={isChosen}
              onPress={() => onChoose(memberId)}
            >
              <Divider />
              <Row gap={10} style={{ minHeight: 52, paddingVertical: 8 }}>
                <CheckMark role="radio" isOn={isChosen} />
                <Column gap={0} grow>
                  <Row wrap gap={4} justify="space-between">
                    <Text variant="strong">{displayName}</Text>
                    {seesPay && (
                      <Text variant="strong">{cost ? format.money(cost) : t.noRate}</Text>
                    )}
                  </Row>
                  {memberId === claimantId && (
                    <Text variant="caption" color="primary">
                      {t.claimedIt}
                    </Text>
                  )}
                  <Text variant="caption">{explain(format, candidate)}</Text>
                  {warnings.length > 0 && (
                    <Text variant="caption" color="attention">
                      {[...new Set(warnings.map((warning) => warningText(warning)))].join(' · ')}
                    </Text>
                  )}
                </Column>
              </Row>
            </Touchable>
          );
        })}
      </Column>
      {!showsAll && candidates.length > shown.length && (
        <Button
          label={t.showAll(candidates.length)}
          look="plain"
          compact
          onPress={() => setShowsAll(true)}
        />
      )}
    </Column>
  );
}

/** Why it costs what it does or, where no sum says that to the cent, how much they have already. */
function explain(format: Format, candidate: CoverEffect): string {
  const t = format.strings(strings);
  const { cost, workedMinutes, overtimeMinutes, weekMinutes } = candidate;
  if (overtimeMinutes > 0) return t.ofItOvertime(format.duration(overtimeMinutes));
  const centsAnHour = (Math.round(Number(cost) * 100) * 60) / workedMinutes;
  return centsAnHour > 0 && Number.isInteger(centsAnHour)
    ? t.atRate(format.duration(workedMinutes), format.money((centsAnHour / 100).toFixed(2)))
    : t.thatWeek(format.duration(weekMinutes));
}
