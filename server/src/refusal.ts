import type { FieldError, ProblemCode } from '@attendance/contract';

interface RefusalDetails {
  detail?: string;
  errors?: FieldError[];
  retryAfterMs?: number;
}

/** A deliberate "no". It is always thrown, rolls back any transaction, and is caught only to be sent. */
export class Refusal extends Error {
  constructor(
    readonly code: ProblemCode,
    readonly details: RefusalDetails = {},
  ) {
    super(code);
  }
}

export function invalidInput(...errors: FieldError[]): Refusal {
  const detail = errors.map(({ field, message }) => `${field}: ${message}`).join('; ');
  return new Refusal('invalid_input', { detail, errors });
}

/** The first row of a query that was confined to the caller's company, or else a 404. */
export function found<Row>([row]: readonly Row[]): Row {
  if (row === undefined) throw new Refusal('not_found');
  return row;
}

/** The same for an update or a deletion. */
export function assertFound([{ affectedRows }]: [{ affectedRows: number }, unknown]): void {
  if (affectedRows === 0) throw new Refusal('not_found');
}
