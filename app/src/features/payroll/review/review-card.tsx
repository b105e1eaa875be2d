import type { ReviewItem } from '@attendance/contract';
import type { ReactNode } from 'react';
import { CoverCard } from './cover/cover-card';
import { ItemCard } from './item-card';
import { InPanelContext } from './item-layout';
import type { ReviewOutcome } from './strings';
import { LeaveCard } from './time-off/leave-card';
import { NoShowCard } from './time-off/no-show-card';

interface ReviewCardProps {
  item: ReviewItem;
  outcome?: ReviewOutcome;
  onDecided: (outcome: ReviewOutcome) => void;
  /** It stands in a narrow panel, which names the person and the day. */
  inPanel?: boolean;
}

export function ReviewCard({
  item,
  outcome,
  onDecided,
  inPanel = false,
}: ReviewCardProps): ReactNode {
  function renderCard(): ReactNode {
    const card = { outcome, onDecided };
    if (item.kind === 'leave') return <LeaveCard item={item} {...card} />;
    if (item.kind === 'no_show') return <NoShowCard item={item} {...card} />;
    if (item.kind === 'cover') return <CoverCard item={item} {...card} />;
    return <ItemCard item={item} {...card} />;
  }
  return <InPanelContext value={inPanel}>{renderCard()}</InPanelContext>;
}
