import { openWorkplace } from '../../support/workplace';
import type { Scenario } from '../driver';

export default {
  title: '11. An employee reports an issue, and sees it resolved once a manager has marked it so',
  async run(stage) {
    const { manager, employee } = await openWorkplace(stage.server);

    let app = await stage.as(employee);
    await app.tap('Messages');
    await app.tap('Report issue');
    await app.type('Title', 'Broken heater');
    await app.type('What happened?', 'The depot has been cold since Monday.');
    await app.tap('Send');
    await app.see('Broken heater', 'Open');

    app = await stage.as(manager);
    await app.tap('Inbox');
    await app.see('Broken heater', 'The depot has been cold since Monday.', 'Open');
    await app.tap('Mark resolved');
    await app.see('Resolved');

    app = await stage.as(employee);
    await app.tap('Messages');
    await app.tap('Issues');
    await app.see('Broken heater', 'Resolved');
  },
} satisfies Scenario;
