import { SECOND, type Instant, type Span } from '@attendance/domain/calendar';
import { readQrPayload } from '@attendance/domain/punches';
import { momentIn } from '@attendance/domain/workday';
import { isClearOf, MAX_FIX_ERROR_M, zoneAt, type LocationFix } from '@attendance/domain/zones';
import type { FailureCode } from './api-error';
import { knownDoubt } from './doubts';
import { assumedJobId } from './jobs';
import { knownShifts, openShiftOf } from './known-shifts';
import { canLocate } from './location-access';
import { enqueue, stampNow, type Parts } from './parts';
import type { Entry, QueuedPunch, Stamp } from './queue/entries';
import { forgetTryFromOutside, keepUnsent } from './refusals';
import type { PostponeUpdate } from './self-update';
import { zonesToJudge } from './watch/current-zones';
import { refreshWork, type Work } from './work';

export type Obstacle = FailureCode | 'sign_in_unverified' | 'no_fix' | 'vague_fix';

/** Either the punch is in the queue, or nothing is. */
export type Attempt = { saved: QueuedPunch } | { obstacle: Obstacle };

export interface PunchClock {
  /** By location, unless a code was scanned. With no job given, it is for the assumed one. */
  start(qrPayload?: string, jobId?: string | null): Promise<Attempt>;
  /** A start by location after an automatic check-out, which also asks for the time between. */
  resume(): Promise<Attempt>;
  end(qrPayload: string): Promise<Attempt>;
  takeBreak(): Promise<Attempt>;
  switchJob(jobId: string | null): Promise<Attempt>;
  /** Tells when a shift that was ended for the person really ended. With no time, its check-out was right. */
  giveActualEnd(shift: Span, endAt?: Instant): Promise<void>;
}

/** A punch that counts without a fix waits less long for one. */
const FIX_TIME_LIMITS = { needed: 15 * SECOND, optional: 4 * SECOND };

/**
 * The server judges every punch. What it is sure to refuse is also turned away here, since with
 * no network the person would otherwise work all day on a start that never counted.
 */
export function createPunchClock(parts: Parts, postponeUpdate: PostponeUpdate): PunchClock {
  const { device, api, work } = parts;
  const zoneOf = (fix: LocationFix): string | null =>
    zoneAt(work.get()?.today?.zones ?? [], fix)?.id ?? null;

  function verifiedWork(): Work | null {
    const current = work.get();
    return current && parts.now() < Date.parse(current.me.sessionExpiresAt) ? current : null;
  }

  async function checkAndMake(
    qrPayload: string | undefined,
    make: (stamp: Stamp, current: Work) => Promise<Attempt>,
  ): Promise<Attempt> {
    // Before any waiting, because a dynamic code is judged at this time.
    const stamp = stampNow(parts);
    if (!verifiedWork()) await refreshWork(api);
    const current = verifiedWork();
    if (!current) return { obstacle: 'sign_in_unverified' };

    if (qrPayload !== undefined) {
      const code = readQrPayload(qrPayload);
      if (!code) return { obstacle: 'qr_invalid' };
      if (code.companyId !== current.me.company?.id) return { obstacle: 'wrong_company' };
    }
    return make(stamp, current);
  }

  /** Until it is saved, as while it waits for a fix, a punch is only in memory. */
  const attempt: typeof checkAndMake = (...punch) => {
    const allowUpdate = postponeUpdate();
    return checkAndMake(...punch).finally(allowUpdate);
  };

  async function save({ me }: Work, saved: QueuedPunch, ...following: Entry[]): Promise<Attempt> {
    await enqueue(parts, me.id, saved, ...following);
    return { saved };
  }

  async function mayLocate({ consent }: Work): Promise<boolean> {
    return consent && canLocate(await device.location.access());
  }

  const isOnShift = (current: Work): boolean =>
    openShiftOf(knownShifts(current, parts.now())) !== undefined;

  /** Undefined where no fix settles it either way. */
  async function isInsideZone(current: Work, isNeeded = false): Promise<boolean | undefined> {
    if (!isOnShift(current) || !current.today?.zones.length || !(await mayLocate(current)))
      return undefined;
    const fix = await device.location.freshFix(FIX_TIME_LIMITS[isNeeded ? 'needed' : 'optional']);
    if (!fix) return undefined;
    const zones = await zonesToJudge(api, current.today.zones, fix);
    if (isClearOf(zones, fix)) return false;
    return zoneAt(zones, fix) && !fix.mocked ? true : undefined;
  }

  const start = (
    qrPayload: string | undefined,
    pickedJobId: string | null | undefined,
    asksForGap: boolean,
  ): Promise<Attempt> =>
    attempt(qrPayload, async (stamp, current) => {
      const needsZone = !qrPayload || !current.me.company?.allowQrWithoutLocation;
      const isLocating = await mayLocate(current);
      const timeLimit = FIX_TIME_LIMITS[needsZone ? 'needed' : 'optional'];
      const fix = (isLocating && (await device.location.freshFix(timeLimit))) || undefined;
      if (needsZone && !fix) return { obstacle: isLocating ? 'no_fix' : 'location_required' };

      // The zone may be newer than what this device knows.
      if (needsZone && fix && !zoneOf(fix)) await refreshWork(api);
      const zoneId = fix ? zoneOf(fix) : null;
      const answered = knownDoubt(current, stamp.happenedAt)?.kind === 'left_open' || undefined;
      // With none known here, the server looks in the rota, which may be newer than this device's.
      const jobId =
        pickedJobId === undefined
          ? (assumedJobId(current, stamp.happenedAt) ?? undefined)
          : pickedJobId;
      const punch: QueuedPunch = {
        ...stamp,
        kind: 'start',
        qrPayload,
        fix,
        zoneId,
        jobId,
        answered,
      };
      if (needsZone && fix && !zoneId) {
        const isVague =
          fix.accuracy > MAX_FIX_ERROR_M && !isClearOf(work.get()?.today?.zones ?? [], fix);
        const obstacle = isVague ? 'vague_fix' : 'outside_zone';
        await keepUnsent(parts, current.me.id, punch, obstacle);
        return { obstacle };
      }
      await forgetTryFromOutside(parts, current.me.id, punch);
      if (!asksForGap) return save(current, punch);
      return save(current, punch, { ...stampNow(parts), kind: 'gap', punchId: punch.id });
    });

  return {
    start: (qrPayload, jobId) => start(qrPayload, jobId, false),
    resume() {
      const current = work.get();
      return start(undefined, current && knownShifts(current, parts.now()).at(-1)?.jobId, true);
    },
    switchJob: (jobId) =>
      attempt(undefined, (stamp, current) => save(current, { ...stamp, kind: 'switch', jobId })),
    end: (qrPayload) =>
      attempt(qrPayload, async (stamp, current) => {
        const { qrMode, allowQrWithoutLocation } = current.me.company ?? {};
        const insideZone = await isInsideZone(
          current,
          qrMode === 'static' && !allowQrWithoutLocation,
        );
        const answered = !isOnShift(work.get() ?? current) || undefined;
        return save(current, { ...stamp, kind: 'end', qrPayload, insideZone, answered });
      }),
    async giveActualEnd(shift, endAt) {
      const userId = work.get()?.me.id;
      const answer = {
        ...stampNow(parts),
        kind: 'actual_end',
        during: momentIn(shift),
        endAt,
      } as const;
      if (userId) await enqueue(parts, userId, answer);
    },
    takeBreak: () =>
      attempt(undefined, async (stamp, current) =>
        save(current, { ...stamp, kind: 'break', insideZone: await isInsideZone(current) }),
      ),
  };
}
