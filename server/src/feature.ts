import type {
  Access,
  AuditSubject,
  ParsedInput,
  RouteName,
  RouteReply,
  Routes,
} from '@attendance/contract';
import type { BeforeAndAfter, Transaction } from '#db';
import type { Callers, UserCaller } from './callers';
import type { Services } from './services';

export interface FileReply {
  name: string;
  /** For a route that gives files of several kinds. */
  mediaType?: string;
  content: string | Buffer | AsyncIterable<string | Buffer>;
}

/** A write that came with an id. */
export interface Write {
  key: string;
  isRepeat: boolean;
}

/** What a transaction did to one record. */
export interface RecordedChange extends BeforeAndAfter {
  companyId: string;
  subject: AuditSubject;
  memberId: string | null;
  recordId: string | null;
}

export type AuditWriter = (tx: Transaction, changes: RecordedChange[]) => Promise<void>;

export interface WriteRequest<Caller = UserCaller> {
  caller: Caller;
  write?: Write;
  revision?: number;
  /** There for a route that declares an audit action. */
  audit?: AuditWriter;
}

/** Answers the contract's route of that name. Its caller is admitted and its input valid already. */
export type UseCase<Name extends RouteName> = (
  services: Services,
  request: ParsedInput<Routes[Name]> &
    Omit<WriteRequest<Callers[Routes[Name]['access']]>, 'revision'>,
) => Promise<RouteReply<Routes[Name], FileReply>>;

export type UseCases = { [Name in RouteName]: UseCase<Name> };

export type AnyUseCase = (
  services: Services,
  request: WriteRequest<Callers[Access]> & { query?: unknown },
) => Promise<unknown>;

/** Every server process runs every job, so a job must be safe to run twice at once. */
export interface Job {
  name: string;
  everyMs: number;
  /** `more` asks for another turn with no rest between. */
  run(services: Services): Promise<'more' | void>;
}

export interface Feature {
  useCases?: Partial<UseCases>;
  jobs?: Job[];
}
