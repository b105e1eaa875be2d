import { z } from 'zod';

export const PROBLEM_MEDIA_TYPE = 'application/problem+json';

/** Problems that any route may answer with. */
export const GENERAL_PROBLEMS = {
  invalid_input: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  too_large: 413,
  update_required: 426,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;

export const REFUSAL_STATUS = 422;

export type GeneralProblemCode = keyof typeof GENERAL_PROBLEMS;

const fieldError = z.object({
  /** A dotted path into the input, or a column of an uploaded file. */
  field: z.string(),
  message: z.string(),
  /** A stable name for the cause, for the app to translate. */
  reason: z.string().optional(),
  /** The row of an uploaded file, as a spreadsheet numbers it. */
  row: z.int().optional(),
  /** Whom that row is about. */
  subject: z.string().optional(),
});

export const problemSchema = z.object({
  status: z.int(),
  code: z.string(),
  title: z.string(),
  detail: z.string().optional(),
  errors: z.array(fieldError).optional(),
});

export type FieldError = z.output<typeof fieldError>;
export type Problem = z.output<typeof problemSchema>;
