import { LRUCache } from 'lru-cache';
import { inStep, type CompanyRow, type Queryable, type ZoneRow } from '#db';
import { oncePerServer, type Services } from '../../../services';
import { zonesInUse } from '../../company/zones';
import { loadSharedPlans, type SharedPlan } from '../../scheduling/schedules';
import { loadLeaveTypes } from '../../terms/leave-types';
import { loadPayTerms, type PayTerms } from '../../terms/pay-terms';

/** Requests share it, so none may change it. */
export interface SharedTerms extends PayTerms {
  stamp: number;
  plans: SharedPlan[];
  /** Those in use. */
  zones: ZoneRow[];
  sickTypeId: string | null;
}

/** As JSON, over all companies. */
const CHARACTERS_KEPT = 12_000_000;

/** Each caller in a batch that misses counts them, so cycles, which run to megabytes, are not written out. */
function charactersIn({ plans, ...rest }: SharedTerms): number {
  const ofCycles = plans.reduce((sum, { cycle }) => sum + (cycle?.length ?? 0), 0);
  return ofCycles + JSON.stringify([rest, plans.map(({ plan }) => plan)]).length;
}

const keptBy = oncePerServer(
  () =>
    new LRUCache<string, SharedTerms>({ maxSize: CHARACTERS_KEPT, sizeCalculation: charactersIn }),
);

/**
 * What Today and a punch need of a company. It is read again only when the stamp is another, and
 * after the stamp, so it is never older than the row that is given. Payroll reads its terms afresh.
 */
export function sharedTermsOf(
  services: Services,
  db: Queryable,
  company: CompanyRow,
): Promise<SharedTerms> {
  const kept = keptBy(services);
  const terms = kept.get(company.id);
  if (terms?.stamp === company.termsStamp) return inStep(db, terms);
  return inStep(
    db,
    readSharedTerms(db, company).then((read) => {
      kept.set(company.id, read);
      return read;
    }),
  );
}

async function readSharedTerms(
  db: Queryable,
  { id, termsStamp }: CompanyRow,
): Promise<SharedTerms> {
  const [payTerms, plans, zones, leaveTypes] = await Promise.all([
    loadPayTerms(db, id),
    loadSharedPlans(db, id),
    zonesInUse(db, id),
    loadLeaveTypes(db, id),
  ]);
  return {
    ...payTerms,
    stamp: termsStamp,
    plans,
    zones,
    sickTypeId: leaveTypes.find(({ kind, archived }) => kind === 'sick' && !archived)?.id ?? null,
  };
}
