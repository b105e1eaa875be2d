import type { z } from 'zod';

/** Who may call a route. A manager is a member, and a member is a user; a display is neither. */
export type Access = 'anyone' | 'user' | 'member' | 'manager' | 'display';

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
  /** For a large company it may take longer than the ten seconds that the app usually waits. */
  slow?: true;
  /** The codes of its own that it may answer with, as 422. */
  refusals?: readonly string[];
}

export function defineRoutes<const Routes extends Record<string, Route>>(routes: Routes): Routes {
  return routes;
}

type Part = 'params' | 'query' | 'body';
type Upload<R> = R extends { upload: object } ? { body: Uint8Array } : unknown;

/** What a caller passes. */
export type RouteInput<R> = { -readonly [P in Part & keyof R]: z.input<R[P]> } & Upload<R>;
/** The same, once validated. */
export type ParsedInput<R> = { [P in Part & keyof R]: z.output<R[P]> } & Upload<R>;

/** `File` is whatever stands for a download on that side of the wire. */
export type RouteReply<R, File> = R extends { reply: z.ZodType }
  ? z.output<R['reply']>
  : R extends { download: string }
    ? File
    : void;

export type RefusalOf<R> = R extends { refusals: readonly (infer Code)[] } ? Code : never;
