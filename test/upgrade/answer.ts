import { routes, XLSX } from '@attendance/contract';
import { ApiCaller } from '../../dev/api-caller';
import { sheetsOf, textOf } from '../support/exported-files';

/** What a server answers to a call, as JSON: a file as its text, or a workbook as its cells. */
export async function answerOf(server, { token, name, input }) {
  const response = await new ApiCaller(server.url, token).send(name, input);
  const { status } = response;
  const { download } = routes[name];
  if (status === 204) return { status };
  if (!download) return { status, reply: await response.json() };
  const file = { bytes: new Uint8Array(await response.arrayBuffer()) };
  const reply = download === XLSX ? await sheetsOf(file) : textOf(file);
  return { status, reply: JSON.parse(JSON.stringify(reply)) };
}
