import { DIRECT } from './adapters/push/transport';
import { runServer } from './run-server';
import { explainStartFailure } from './start-failure';

runServer(DIRECT).catch((error: unknown) => {
  process.stderr.write(`${explainStartFailure(error)}\n`);
  process.exit(1);
});
