import type { FieldError, ProblemCode } from '@attendance/contract';

/**
 * `unreachable` is anything but the API's own answer: no network, a time-out, a proxy's or a portal's
 * page. `saved_earlier` means that a record was made by an earlier try, without the latest edits.
 */
export type FailureCode = ProblemCode | 'unreachable' | 'saved_earlier';

export class ApiError extends Error {
  constructor(
    readonly code: FailureCode,
    /** 0 when unreachable. */
    readonly status: number = 0,
    readonly errors: FieldError[] = [],
    readonly retryAfterMs: number = 0,
  ) {
    super(code);
  }
}

export function failedWith(error: unknown, code: FailureCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** These say nothing about the request itself. */
const NOT_VERDICTS = [401, 408, 426, 429];

/** The same request would be refused again. */
export function isRefusal(error: unknown): error is ApiError {
  if (!(error instanceof ApiError)) return false;
  return error.status >= 400 && error.status < 500 && !NOT_VERDICTS.includes(error.status);
}

/** At a kiosk, a rate limit too is about one person, and must hold up nobody else. */
export function isAboutThePerson(error: unknown): error is ApiError {
  return isRefusal(error) || failedWith(error, 'rate_limited');
}
