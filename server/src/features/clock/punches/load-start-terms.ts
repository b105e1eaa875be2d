import { readingTogether, type Transaction, type ZoneRow } from '#db';
import type { Services } from '../../../services';
import { sharedTermsOf } from '../shared-terms';
import type { Timecard } from '../shifts';
import type { ReceivedPunch } from './punch-records';
import { loadRotaJobs } from './rota-jobs';

interface StartTerms {
  zonesOf: (card: Timecard) => ZoneRow[];
  withJob: Awaited<ReturnType<typeof loadRotaJobs>>;
}

/** Where a batch's starts may be made, and on which job. That takes no query in a company with no jobs, once its terms are kept. */
export async function loadStartTerms(
  services: Services,
  tx: Transaction,
  batch: readonly ReceivedPunch[],
  cards: readonly Timecard[],
): Promise<StartTerms> {
  const starts = batch.filter(({ kind }) => kind === 'start');
  const companies = new Set(
    cards
      .map(({ company }) => company)
      .filter(({ id }) => starts.some(({ companyId }) => companyId === id)),
  );
  const together = readingTogether(tx);
  const termsOf = new Map(
    await Promise.all(
      [...companies].map(
        async (company) => [company.id, await sharedTermsOf(services, together, company)] as const,
      ),
    ),
  );
  return {
    zonesOf: ({ company }) => termsOf.get(company.id)?.zones ?? [],
    withJob: await loadRotaJobs(
      tx,
      starts.filter(({ companyId }) => termsOf.get(companyId)?.jobs.length),
    ),
  };
}
