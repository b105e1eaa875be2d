import { isGoodReserveCode } from '../displays';
import { assertValidQr } from '../../company/qr';
import type { Circumstances } from './punch';

/** Refuses a code that is no good, or returns the flags that it raises. */
export async function judgeScan(
  { tx, card: { company }, punch }: Circumstances,
  payload: string,
): Promise<{ offline_code?: true }> {
  if (await isGoodReserveCode(tx, company, payload, punch.happenedAt))
    return { offline_code: true };
  assertValidQr(company, payload, punch.happenedAt);
  return {};
}
