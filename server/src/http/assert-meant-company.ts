import { COMPANY_HEADER } from '@attendance/contract';
import type { FastifyRequest } from 'fastify';
import { Refusal } from '../refusal';

/** A device may not know yet that its owner has moved to another company. */
export function assertMeantCompany({ headers }: FastifyRequest, caller: object | null): void {
  const meant = headers[COMPANY_HEADER];
  if (meant && caller && 'companyId' in caller && caller.companyId !== meant)
    throw new Refusal('forbidden', { detail: 'The caller is not in the company that was named.' });
}
