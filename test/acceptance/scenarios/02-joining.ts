import { openWorkplace } from '../../support/workplace';
import { signIn, type Scenario } from '../driver';

export default {
  title: "2. A second user enters the invite code, and appears in the manager's Team",
  async run(stage) {
    const { manager } = await openWorkplace(stage.server);
    let app = await stage.as(manager);
    await app.tap('Team');
    const code = await app.read(/^[A-Z0-9]{6}$/);

    app = await stage.freshInstall();
    await signIn(app, stage.server, 'can.demir@example.com', 'Can Demir');
    await app.tap('Join with invite code');
    await app.type('Invite code', code.toLowerCase());
    await app.tap('Join');
    await app.see('Today');

    app = await stage.as(manager);
    await app.tap('Team');
    await app.see('3 people', 'Can Demir');
  },
} satisfies Scenario;
