import { useEffect, useState, type ReactNode } from 'react';
import { useClient } from '#runtime';
import { canBeCovered, latestDaysOff, type DaysOff } from './offer-cover';

/** It stands beside the screens, since the form that entered the leave has closed by then. */
export function CoverCompanion(): ReactNode {
  const { api } = useClient();
  const [offer, setOffer] = useState<ReactNode>(null);

  useEffect(() => {
    async function look(days: DaysOff | null): Promise<void> {
      if (!days) return;
      const uncovered = await api.call('listUncoveredShifts', { query: days });
      if (!canBeCovered(uncovered.items)) return;
      // Late, to keep it off everyone's first page.
      const { CoverSheet } = await import('./cover-sheet');
      setOffer(<CoverSheet days={days} uncovered={uncovered} onClose={() => setOffer(null)} />);
    }
    // The leave is saved whatever becomes of this, and its row has the same offer.
    return latestDaysOff.subscribe(() => void look(latestDaysOff.get()).catch(() => undefined));
  }, [api]);

  return offer;
}
