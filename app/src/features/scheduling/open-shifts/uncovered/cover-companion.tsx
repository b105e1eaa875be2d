import type { Reply } from '@attendance/contract';
import { useEffect, useState, type ReactNode } from 'react';
import { useClient } from '#runtime';
import { CoverSheet } from './cover-sheet';
import { canBeCovered, latestDaysOff, type DaysOff } from './offer-cover';

/** It stands beside the screens, since the form that entered the leave has closed by then. */
export function CoverCompanion(): ReactNode {
  const { api } = useClient();
  const [offer, setOffer] = useState<{ days: DaysOff; uncovered: Reply<'listUncoveredShifts'> }>();

  useEffect(() => {
    async function look(days: DaysOff | null): Promise<void> {
      if (!days) return;
      // The leave is saved whatever becomes of this, and its row has the same offer.
      const uncovered = await api.call('listUncoveredShifts', { query: days }).catch(() => null);
      if (uncovered && canBeCovered(uncovered.items)) setOffer({ days, uncovered });
    }
    return latestDaysOff.subscribe(() => void look(latestDaysOff.get()));
  }, [api]);

  return offer && <CoverSheet {...offer} onClose={() => setOffer(undefined)} />;
}
