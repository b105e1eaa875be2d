import { signIn, type Scenario } from '../driver';

export default {
  title: '1. A new manager creates a company, and finds it empty with an invite code',
  async run(stage) {
    const app = await stage.freshInstall();
    await signIn(app, stage.server, 'meral@example.com', 'Meral Yılmaz');
    await app.tap('Create company');
    await app.type('Company name', 'Atölye');
    await app.tap(/^Time zone: .*/);
    await app.type('Search', 'istanbul');
    await app.tap('Europe/Istanbul');
    await app.tap(/^Currency: .*/);
    await app.type('Search', 'lira');
    await app.tap('TRY');
    await app.tap('Create company');

    await app.see('Nobody on shift');
    await app.tap('Team');
    await app.see('No employees yet', 'Invite code', /^[A-Z0-9]{6}$/);
    await app.tap('Setup');
    await app.see('No zones yet');
  },
} satisfies Scenario;
