import { HOUR } from '@attendance/domain/calendar';
import type { Server, Services } from '@attendance/server';
import { and, desc, eq, inArray, notLike, or } from 'drizzle-orm';
import { companies, members, readCompany, users } from '../server/src/db';
import { openSession } from '../server/src/features/identity/sign-in/open-session';
import { findActiveMembership } from '../server/src/features/company/memberships/find-active-membership';
import { qrCodeAt } from '../server/src/features/company/qr/qr-code';
import { zonesInUse } from '../server/src/features/company/zones/list-zones';
import {
  DEMO_ACCOUNTANT,
  DEMO_DOMAIN,
  DEMO_EMPLOYEE,
  DEMO_MANAGER,
  DEMO_SUPERVISOR,
} from './demo/staff';
import type { PanelState } from './panel-state';
import type { AdjustableClock } from './stand-ins/adjustable-clock';
import type { RecordingMailer } from './stand-ins/recording-mailer';
import type { RecordingPushSender } from './stand-ins/recording-push-sender';
import { EXAMPLE_WORKPLACES, type WorkplaceName } from './workplaces';
import { ensureWorkplace } from './workplaces/ensure-workplace';

const MOST_LISTED = 6;

interface StandIns {
  clock: AdjustableClock;
  mailer: RecordingMailer;
  push: RecordingPushSender;
}

/** What the panel beside the app needs: to be anyone, to let time pass, and to see what was sent. */
export function servePanel(
  { http }: Server,
  services: Services,
  { clock, mailer, push }: StandIns,
): void {
  const { db } = services;
  /** One at a time, so that a second press finds what the first made. */
  let making: Promise<unknown> = Promise.resolve();

  const listAccounts = () =>
    db
      .select({
        id: users.id,
        displayName: users.displayName,
        role: members.role,
        company: companies.name,
      })
      .from(users)
      .leftJoin(members, and(eq(members.userId, users.id), eq(members.isActive, 1)))
      .leftJoin(companies, eq(companies.id, members.companyId))
      .where(
        or(
          notLike(users.email, `%@${DEMO_DOMAIN}`),
          inArray(
            users.email,
            [DEMO_MANAGER, DEMO_EMPLOYEE, DEMO_SUPERVISOR, DEMO_ACCOUNTANT].map(
              ({ email }) => email,
            ),
          ),
        ),
      )
      .orderBy(notLike(users.email, `%@${DEMO_DOMAIN}`), desc(users.id))
      .limit(MOST_LISTED);

  http.register(async (panel) => {
    // With HOST opened for a phone, the rest of the network must not be able to sign in as anyone.
    panel.addHook('onRequest', async (request, reply) => {
      if (!/^(127\.|::1$|::ffff:127\.)/.test(request.ip)) await reply.status(403).send();
    });

    panel.post<{ Params: { userId: string } }>('/dev/sessions/:userId', ({ params }) =>
      openSession(db, params.userId, clock.now()),
    );

    panel.post<{ Params: { name: WorkplaceName } }>('/dev/workplaces/:name', ({ params }) => {
      const ensure = () => ensureWorkplace(services, EXAMPLE_WORKPLACES[params.name]);
      return (making = making.then(ensure, ensure));
    });

    panel.post<{ Params: { hours: string } }>('/dev/wait/:hours(^\\d+$)', async ({ params }) =>
      clock.advance(Number(params.hours) * HOUR),
    );

    panel.get<{ Querystring: { userId: string } }>(
      '/dev/state',
      async ({ query }): Promise<PanelState> => {
        const companyId = (await findActiveMembership(services, query.userId))?.companyId;
        return {
          accounts: await listAccounts(),
          zones: companyId ? await zonesInUse(db, companyId) : [],
          qrPayload: companyId
            ? qrCodeAt(await readCompany(db, companyId), clock.now()).payload
            : null,
          mails: mailer.sent.slice(-MOST_LISTED).reverse(),
          pushes: push.sent.slice(-MOST_LISTED).reverse(),
        };
      },
    );
  });
}
