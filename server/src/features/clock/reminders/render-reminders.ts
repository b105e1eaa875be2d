import {
  MEAL_NOTICE_MINUTES,
  REMINDER_DELAY_MINUTES,
  type Language,
  type ReminderKind,
} from '@attendance/contract';
import { MEAL_MINUTES } from '@attendance/domain/pay';
import { and, inArray } from 'drizzle-orm';
import { members } from '#db';
import { listNames, type PushRenderer } from '../../messaging/pushes';

type Text = { title: string; body: string };

const NOT_STARTED: Record<Language, Text> = {
  en: {
    title: `Your shift started ${REMINDER_DELAY_MINUTES.notStarted} minutes ago`,
    body: 'You have not clocked in yet',
  },
  tr: {
    title: `Vardiyanız ${REMINDER_DELAY_MINUTES.notStarted} dakika önce başladı`,
    body: 'Henüz giriş yapmadınız',
  },
};

const STILL_ON_SHIFT: Record<Language, Text> = {
  en: {
    title: 'You are still clocked in',
    body: 'If you have finished, scan the QR code to end your shift',
  },
  tr: { title: 'Vardiyanız hâlâ açık', body: 'İşiniz bittiyse çıkış için QR kodu okutun' },
};

const MEAL_DUE: Record<Language, Text> = {
  en: {
    title: `Your meal break is due within ${MEAL_NOTICE_MINUTES} minutes`,
    body: `Take at least ${MEAL_MINUTES} minutes off the clock`,
  },
  tr: {
    title: `${MEAL_NOTICE_MINUTES} dakika içinde yemek molasına çıkmalısınız`,
    body: `En az ${MEAL_MINUTES} dakika mola verin`,
  },
};

const NOT_ARRIVED: Record<Language, (count: number) => string> = {
  en: (count) => (count === 1 ? '1 person has not arrived' : `${count} people have not arrived`),
  tr: (count) => `${count} kişi henüz gelmedi`,
};

const ownReminder =
  (texts: Record<Language, Text>): PushRenderer =>
  async () =>
  (_, language) => ({ ...texts[language], data: { path: '/today' } });

const notArrivedDigest: PushRenderer = async (db, { companyIds, ids }) => {
  const people = await db
    .select({ id: members.id, name: members.displayName })
    .from(members)
    .where(and(inArray(members.companyId, companyIds), inArray(members.id, ids)));
  return ({ subjectIds, subjectCount }, language) => {
    const names = people.filter(({ id }) => subjectIds.includes(id)).map(({ name }) => name);
    return {
      title: NOT_ARRIVED[language](subjectCount),
      body: listNames(names, subjectCount, language),
      data: { path: '/live' },
    };
  };
};

export const reminderRenderers: Record<ReminderKind, PushRenderer> = {
  notStarted: ownReminder(NOT_STARTED),
  stillOnShift: ownReminder(STILL_ON_SHIFT),
  mealDue: ownReminder(MEAL_DUE),
  notArrivedDigest,
};
