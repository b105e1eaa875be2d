import detoxSession from 'detox/internals';
import { afterAll, beforeAll, it } from 'vitest';
import { signIn, type Stage } from '../acceptance/driver';
import { serverForFile } from '../support/server-for-file';
import { openBackstage } from './backstage';
import { DetoxDriver } from './detox-driver';
import { reinstall } from './launch';

const server = await serverForFile();
const backstage = await openBackstage(server);
beforeAll(() => detoxSession.init());
afterAll(() => detoxSession.cleanup());
afterAll(backstage.close);

const stage: Stage = {
  server,
  async freshInstall() {
    await reinstall();
    return new DetoxDriver(backstage);
  },
  async as({ email }) {
    const app = await stage.freshInstall();
    await signIn(app, server, email);
    await app.dontSee('Check your mail');
    return app;
  },
};

const scenarios = import.meta.glob('../acceptance/scenarios/*.ts', {
  eager: true,
  import: 'default',
});
it.each(Object.values(scenarios))('$title', ({ run }) => run(stage));
