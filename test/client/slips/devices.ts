import { MINUTE, toIso, type Span } from '@attendance/domain/calendar';
import { momentIn } from '@attendance/domain/workday';
import {
  isCorrectable,
  knownDoubt,
  knownLooseEnds,
  knownShifts,
  openShiftOf,
  readLooseEnd,
} from '../../../app/src/client';
import { takePunch } from '../../../app/src/features/clock/kiosk/take-punch';
import { givePin, pairDisplay, PIN } from '../../support/door';
import { metresFromDepo } from '../../support/workplace';
import { StandInPhone } from '../stand-in-phone';
import { UnreliableNetwork } from '../unreliable-network';
import type { Dice } from './plan-month';

const [AT_WORK, AWAY] = [metresFromDepo(20), metresFromDepo(900)];

async function launchDevice(server) {
  const network = new UnreliableNetwork();
  const phone = new StandInPhone(network.fetch, server.clock.now, server.url);
  phone.waitsForFix = false;
  await phone.launch({ inBackground: true });
  async function settle() {
    await network.quiet();
    await phone.client.sender.flush();
    await network.quiet();
  }
  const connect = (kind) => () => ((network.kind = kind), settle());
  const steps = {
    loseNetwork: connect('loses_requests'),
    loseReplies: connect('loses_replies'),
    reconnect: connect('good'),
    switchOff: () => phone.client.session.replace(null),
  };
  return { phone, settle, steps };
}

/** When the work that a shift holds really ended, as far as the form allows. */
function trueEndOf({ startAt, endAt, backAt }, worked: Span[]) {
  const stretch = worked.findLast((span) => span.endAt > startAt && span.startAt < endAt);
  return stretch && Math.min(stretch.endAt, backAt ?? Infinity);
}

/** Someone who scans without reading which way the app takes it, but is truthful when asked. */
export async function phoneUser(server, workplace, person, dice: Dice) {
  const { phone, settle, steps } = await launchDevice(server);
  const { now } = server.clock;
  const work = () => phone.client.work.get()!;
  if (person.hasNoLocation)
    await person.account.call('updateMe', { body: { locationConsent: false } });
  await phone.signIn(person.account.userId, person.account.token);

  async function withAppOpen(position, act = async () => {}) {
    phone.position = position;
    phone.foreground.set(true);
    await phone.client.api.refresh('getToday').catch(() => undefined);
    await settle();
    await act();
    await settle();
    phone.foreground.set(false);
  }

  async function scan(meant: 'start' | 'end') {
    const assumed = openShiftOf(knownShifts(work(), now())) ? 'end' : 'start';
    const direction = knownDoubt(work(), now()) ? meant : assumed;
    await phone.client.punch[direction](workplace.poster);
  }

  async function askForWorkAfter({ endAt: pausedAt }) {
    const { startAt, endAt } = person.worked.find((span) => span.startAt > pausedAt);
    const times = { startAt: toIso(startAt), endAt: toIso(endAt) };
    await phone.client.api
      .call('createRequest', { body: { kind: 'missing_shift', reason: 'Forgot', ...times } })
      .catch(() => undefined);
  }

  async function answerCards() {
    const { punch, queue, refusals } = phone.client;
    for (const end of knownLooseEnds(work(), now())) {
      if (end.kind === 'no_return') {
        await askForWorkAfter(end);
        continue;
      }
      const endAt = trueEndOf(end, person.worked);
      if (!endAt || endAt > now()) continue;
      const didLeave = end.kind !== 'forgotten' && endAt < end.endAt + 5 * MINUTE;
      const takesTime = end.kind === 'forgotten' || end.kind === 'exit_earlier';
      if (didLeave) await punch.giveActualEnd(end);
      else if (takesTime || endAt === end.backAt) await punch.giveActualEnd(end, endAt);
    }
    for (const refusal of queue.get().refused)
      await refusals[isCorrectable(refusal) ? 'askForCorrection' : 'dismiss'](refusal);
  }

  async function reportExit(position) {
    phone.position = position;
    await phone.reportExit();
    await settle();
  }

  return {
    ...steps,
    arrive: () =>
      withAppOpen(AT_WORK, async () => {
        await scan('start');
        await settle();
        if (dice.chance(0.25)) await answerCards();
      }),
    pause: () =>
      withAppOpen(AT_WORK, async () => {
        if (openShiftOf(knownShifts(work(), now()))) await phone.client.punch.takeBreak();
      }),
    leave: () => withAppOpen(AT_WORK, () => scan('end')),
    driftOut: () => reportExit(dice.chance(0.5) ? AWAY : null),
    walkAway: () => reportExit(AWAY),
    chargeAtHome: () => phone.launch({ inBackground: true }).then(() => withAppOpen(AWAY)),
    /** The times that Today has a card about. */
    async cardsOnToday(): Promise<number[]> {
      await withAppOpen(AWAY);
      return [
        ...knownLooseEnds(work(), now()).flatMap(({ startAt, endAt }) => [startAt, endAt]),
        ...phone.client.queue.get().refused.map(({ happenedAt }) => happenedAt),
      ];
    },
  };
}

/** Someone with no phone, who sometimes leaves by a second door whose kiosk is always online. */
export async function kioskUser(server, workplace, person, dice: Dice) {
  const { memberId } = person.account;
  await givePin(workplace, memberId);
  async function pairKiosk() {
    const kiosk = await launchDevice(server);
    const { token } = await pairDisplay(server, workplace, { kiosk: true });
    await kiosk.phone.client.session.replace({ kind: 'display', token });
    await kiosk.phone.client.api.refresh('checkInDisplay', { body: {} });
    return kiosk;
  }
  const [front, back] = [await pairKiosk(), await pairKiosk()];

  async function press({ phone: { client }, settle }, edge) {
    const pin = client.connection.get() === 'online' ? PIN : null;
    const first = await takePunch(client, memberId, edge, pin);
    const outcome =
      first.is === 'unclear' ? await takePunch(client, memberId, edge, pin, true) : first;
    if (first.is === 'unclear') await first.discard();

    const asked = outcome.shift?.forgotten && readLooseEnd(outcome.shift.forgotten);
    const endAt = asked && trueEndOf(asked, person.worked);
    if (endAt && dice.chance(0.5)) {
      const times = { during: toIso(momentIn(asked)), endAt: toIso(endAt) };
      await client.api.call('giveActualEndAtKiosk', {
        body: { id: client.device.randomUuid(), memberId, pin, ...times },
      });
    }
    await settle();
  }

  return {
    ...front.steps,
    async reconnect() {
      await front.steps.reconnect();
      await front.phone.client.api.refresh('checkInDisplay', { body: {} });
    },
    arrive: () => press(front, 'start'),
    pause: () => press(front, 'end'),
    leave: () => press(dice.chance(0.5) ? front : back, 'end'),
    walkAway: async () => {},
    cardsOnToday: async () => [],
  };
}
