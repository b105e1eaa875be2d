import { DIRECT } from './adapters/push/transport';
import { explainStartFailure } from './process/start-failure';
import { runServer } from './run-server';

runServer(DIRECT).catch((error: unknown) => {
  process.stderr.write(`${explainStartFailure(error)}\n`);
  process.exit(1);
});
