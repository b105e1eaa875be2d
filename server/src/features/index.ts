import { routes, type RouteName } from '@attendance/contract';
import type { AnyUseCase } from '../feature';
import * as allFeatures from './all-features';
import { closingOverdueShifts } from './clock/shifts';
import { auditing } from './company/audit';
import { tellOfOwnChanges } from './messaging/alerts';

const features = Object.values(allFeatures);

export const jobs = features.flatMap((feature) => feature.jobs ?? []);

/** These look for overdue shifts within their batches. */
const CLOSE_THEIR_OWN = [allFeatures.punchesFeature, allFeatures.todayFeature];

/** By route name. */
export const useCases = new Map(
  features.flatMap((feature) =>
    Object.entries((feature.useCases ?? {}) as Record<string, AnyUseCase>).map(
      ([name, useCase]) => {
        const audited = auditing(routes[name as RouteName], useCase, tellOfOwnChanges);
        return [
          name,
          CLOSE_THEIR_OWN.includes(feature) ? audited : closingOverdueShifts(audited),
        ] as const;
      },
    ),
  ),
);
