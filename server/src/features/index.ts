import type { AnyUseCase } from '../feature';
import * as allFeatures from './all-features';
import { closingOverdueShifts } from './clock/shifts';

const features = Object.values(allFeatures);

export const jobs = features.flatMap((feature) => feature.jobs ?? []);

/** By route name. A punch closes its own member's overdue shift, in its transaction. */
export const useCases = new Map(
  features.flatMap((feature) =>
    Object.entries((feature.useCases ?? {}) as Record<string, AnyUseCase>).map(
      ([name, useCase]) =>
        [
          name,
          feature === allFeatures.punchesFeature ? useCase : closingOverdueShifts(useCase),
        ] as const,
    ),
  ),
);
