import type { z } from 'zod';
import type { Permission } from './permissions';
import type { AuditAction } from './audit-actions';

/**
 * Who may call a route: a permission, or else `member` for what anyone in a company does for
 * themselves alone. A member is a user, and a display is neither.
 */
export type Access = 'anyone' | 'user' | 'display' | 'member' | Permission;

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: `/${string}`;
  summary: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** In place of `body`: a file's bytes, as `application/octet-stream`. */
  upload?: { maxBytes: number };
  /** Fields that it does not list are never sent. With no reply and no download, the answer is 204. */
  reply?: z.ZodType;
  /** In place of `reply`: the media type of a file. */
  download?: string;
  /** For a large company it may take many seconds, so it waits its turn with reports and files. */
  slow?: true;
  /**
   * Its work is the same for 5 people as for 50,000. Without this, a call that can reach other
   * people's records waits its turn at the server's gate.
   */
  light?: true;
  /** Its reply has a few thousand values at the most, so the server need not count them to pace itself. */
  short?: true;
  /** It takes an id, and a repeat with that id succeeds and has no effect. */
  once?: 'create' | 'change';
  /** It takes the `revision` that the caller saw of the record named here, and refuses an older one. */
  revises?: string;
  /** What it writes in the audit log, or why it need not. */
  audit?: AuditAction | { none: string };
  /** The codes of its own that it may answer with, as 422. */
  refusals?: readonly string[];
}

/** Elsewhere a write's id travels in a header, and a revision in the query. */
export const hasIdInBody = ({ method, body }: Route): boolean => method === 'POST' && Boolean(body);

export const isLong = ({ slow, download, upload }: Route): boolean =>
  Boolean(slow ?? download ?? upload);

/** A route that writes, or gives out a file, must declare its `audit`. */
type Declared = Omit<Route, 'audit'> &
  ({ method: 'GET'; download?: never; audit?: never } | Required<Pick<Route, 'audit'>>);

export function defineRoutes<const Routes extends Record<string, Declared>>(
  routes: Routes,
): Routes {
  return routes;
}

type Part = 'params' | 'query' | 'body';
type Upload<R> = R extends { upload: object } ? { body: Uint8Array } : unknown;

type Revision<R> = R extends { revises: string } ? { revision?: number } : unknown;

type InputParts<R> = { -readonly [P in Part & keyof R]: z.input<R[P]> };

/** A query that needs none of its fields may be left out. */
type WithOptionalQuery<Given> = Given extends { query: infer Query }
  ? Record<never, never> extends Query
    ? Omit<Given, 'query'> & { query?: Query }
    : Given
  : Given;

/** What a caller passes. */
export type RouteInput<R> = WithOptionalQuery<InputParts<R>> & Upload<R> & Revision<R>;
/** The same, once validated. */
export type ParsedInput<R> = { [P in Part & keyof R]: z.output<R[P]> } & Upload<R> & Revision<R>;

/** `File` is whatever stands for a download on that side of the wire. */
export type RouteReply<R, File> = R extends { reply: z.ZodType }
  ? z.output<R['reply']>
  : R extends { download: string }
    ? File
    : void;

export type RefusalOf<R> = R extends { refusals: readonly (infer Code)[] } ? Code : never;
