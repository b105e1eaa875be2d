import { createServer } from 'node:http';
import { startTestServer } from '../../support/test-server';
import { busyWorkplace, newWorkplace } from './workplaces';

const server = await startTestServer();
server.clock.set('2026-03-17T09:00:00+03:00');
const busy = await busyWorkplace(server);

const workplaces = createServer(async ({ url }, response) => {
  const workplace = url === '/busy' ? busy : await newWorkplace(server);
  // A kept connection would time out just as a test that was busy compiling came to use it.
  response.setHeader('connection', 'close');
  response.end(JSON.stringify({ apiUrl: server.url, ...workplace }));
}).listen(0, '127.0.0.1', () => process.send(`http://127.0.0.1:${workplaces.address().port}`));

process.once('disconnect', async () => {
  await server.close();
  process.exit();
});
