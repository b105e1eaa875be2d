import { FILE_SIZE_HEADER, type Route } from '@attendance/contract';
import type { FastifyReply } from 'fastify';
import type { MemberCaller } from '../callers';
import type { FileReply } from '../feature';
import { spool, unpack, type Spool } from '../files/spool';
import { blankMoney } from './blank-money';
import { compiled } from './compiled';
import { isLarge, parsePaced, stringifyPaced } from './large-json';

const JSON_TYPE = 'application/json; charset=utf-8';

/** A response that is whole before any of it is sent. */
export interface Answer {
  status: number;
  headers: Record<string, string>;
  body?: string | Spool;
}

/** A use case's result as the contract lists it, without the money that the caller may not see. */
export async function answerOf(
  route: Route,
  result: unknown,
  member?: MemberCaller,
): Promise<Answer> {
  if (route.download) return fileAnswerOf(route.download, result as FileReply);
  if (!route.reply) return { status: 204, headers: {} };

  const isLong = !route.short && isLarge(result);
  const listed = isLong
    ? await parsePaced(route.reply, result)
    : compiled(route.reply).parse(result);
  const shown = member ? blankMoney(member, route.reply, listed) : listed;
  const body = isLong ? await spool(stringifyPaced(shown)) : JSON.stringify(shown);
  return { status: 200, headers: { 'content-type': JSON_TYPE }, body };
}

async function fileAnswerOf(usualType: string, file: FileReply): Promise<Answer> {
  const { name, mediaType = usualType, content } = file;
  const body = await spool(
    typeof content === 'string' || Buffer.isBuffer(content) ? [content] : content,
  );
  const headers = {
    'content-type': mediaType,
    'content-disposition': `attachment; filename="${name.replace(/[^\w.-]/g, '_')}"`,
    [FILE_SIZE_HEADER]: String(body.size),
  };
  return { status: 200, headers, body };
}

/** Every body has a `Content-Length`, which is the only way to tell a cut one in HTTP/1.0. */
export function sendAnswer(reply: FastifyReply, { status, headers, body }: Answer): FastifyReply {
  reply.status(status).headers(headers);
  if (typeof body !== 'object') return reply.send(body);

  if (/\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i.test(reply.request.headers['accept-encoding'] ?? ''))
    return reply
      .headers({ 'content-encoding': 'gzip', 'content-length': body.packedSize })
      .send(body.packed);
  // Or the compression of other replies could take this one up, and drop its length.
  reply.request.headers['x-no-compression'] = 'true';
  return reply.header('content-length', body.size).send(unpack(body));
}

export function discardAnswer({ body }: Answer): void {
  if (typeof body === 'object') body.packed.destroy();
}
