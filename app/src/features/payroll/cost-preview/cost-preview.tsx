import type { ProposedChange, Reply } from '@attendance/contract';
import Coins from 'lucide-react-native/icons/coins';
import { useState, type ReactNode } from 'react';
import { describeFailure, useFormat, useStrings } from '#i18n';
import { useMembership, usePreview, type Preview } from '#runtime';
import { Card, Heading, Notice, Sheet, Text } from '#ui';
import { signed } from './comparison';
import { Cost, movesIn } from './cost';
import { OverlapNotice, type OverlapFixes } from './overlap-notice';
import { payMovesOf } from './pay-moves';
import { strings } from './strings';

interface CostPreviewProps {
  /** Nothing while the form is incomplete. */
  change: ProposedChange | null | undefined;
  /** One line that opens to the rest, to sit above a long form's Save where it cannot be missed. */
  brief?: boolean;
  /** For a change of hours. */
  fixes?: OverlapFixes;
}

type CostProps = Pick<CostPreviewProps, 'fixes'> & { change: ProposedChange };

/** What a form's change would do to pay. */
export function CostPreview({ change, brief, fixes }: CostPreviewProps): ReactNode {
  const { may } = useMembership();
  if (!change || !may('pay.manage')) return null;
  const Shape = brief ? CostLine : CostCard;
  return <Shape change={change} fixes={fixes} />;
}

function useCostPreview(change: ProposedChange): Preview<Reply<'previewCost'>> {
  return usePreview(change, (api, body) => api.call('previewCost', { body }));
}

function CostCard({ change, fixes }: CostProps): ReactNode {
  const t = useStrings(strings);
  const { language } = useFormat();
  const { answer: cost, error } = useCostPreview(change);
  return (
    <Card>
      <Heading>{t.title}</Heading>
      <OverlapNotice overlap={cost?.overlap} fixes={fixes} />
      {cost ? (
        <Cost cost={cost} />
      ) : (
        <Text color={error ? 'error' : 'muted'}>
          {error ? describeFailure(language, error) : t.working}
        </Text>
      )}
    </Card>
  );
}

function CostLine({ change, fixes }: CostProps): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const { answer: cost, error } = useCostPreview(change);
  const [isOpen, setIsOpen] = useState(false);
  const { unlocked, lastMonth } = cost ? movesIn(format, cost) : {};
  const move = unlocked ?? lastMonth;
  const waiting = error ? describeFailure(format.language, error) : t.working;
  // Hours that cannot be saved have no cost, and a phone has no room for both.
  if (cost?.overlap && fixes && !fixes.trimOverlaps)
    return <OverlapNotice overlap={cost.overlap} fixes={fixes} />;

  return (
    <>
      <OverlapNotice overlap={cost?.overlap} fixes={fixes} />
      {move ? (
        <Notice
          icon={Coins}
          title={t.inBrief(signed(format, move.gross.difference), payMovesOf(move).length)}
          body={move.title}
          onPress={() => setIsOpen(true)}
        />
      ) : (
        <Notice
          tone="neutral"
          icon={Coins}
          title={t.title}
          body={cost ? t.nothingMoves : waiting}
        />
      )}
      {cost && isOpen && (
        <Sheet title={t.title} onClose={() => setIsOpen(false)}>
          <Cost cost={cost} />
        </Sheet>
      )}
    </>
  );
}
