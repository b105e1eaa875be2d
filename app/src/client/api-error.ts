import type { FieldError, ProblemCode } from '@attendance/contract';

/** `unreachable` is anything but the API's own answer: no network, a time-out, a proxy's or a portal's page. */
export type FailureCode = ProblemCode | 'unreachable';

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
