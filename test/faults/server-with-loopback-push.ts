import { DIRECT } from '../../server/src/adapters/push/transport';
import { runServer } from '../../server/src/run-server';

await runServer({ ...DIRECT, route: () => process.env.LOOPBACK_PUSH_URL });
