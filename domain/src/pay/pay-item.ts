import Big from 'big.js';
import { factorOf, type Factor } from '../money';
import { foldText } from '../typed';
import type { PayRule, Premium } from './rules';

/** In the order that they are shown. */
export const LINE_KINDS = [
  'salary',
  'ordinary',
  'overtime',
  'round_up',
  'average_rate',
  'premium',
  'missed_meal',
  'paid_holiday',
  'paid_rest_day',
  'leave',
  'adjustment',
] as const;

export type LineKind = (typeof LINE_KINDS)[number];

/** What a line pays for. Lines of many people and days share one. */
export interface PayItem {
  kind: LineKind;
  /** What payroll knows it by. */
  code: string;
  factor: Factor;
  /** Its amounts are part of `pay`. */
  isOvertime: boolean;
  /** A premium's, or a leave type's. */
  name: string | null;
  rule: PayRule | null;
}

export interface PayItemFacts {
  kind: LineKind;
  /** Only leave has a code of its own. Any other follows from the rest. */
  code?: string;
  factor?: string;
  name?: string;
  rule?: PayRule;
}

export function payItemOf(facts: PayItemFacts): PayItem {
  const { kind, name = null, rule = null, factor = rule?.mult ?? '1' } = facts;
  const isOvertime = kind === 'overtime' || kind === 'round_up' || kind === 'average_rate';
  return { kind, code: codeOf(facts), factor: factorOf(factor), isOvertime, name, rule };
}

type RuleItems = Record<'overtime' | 'roundUp', PayItem>;

const itemsByRule = new WeakMap<PayRule, RuleItems>();

/** The same objects for all of a rule's days and people. */
export function itemsOfRule(rule: PayRule): RuleItems {
  let items = itemsByRule.get(rule);
  if (!items) {
    const overtime = payItemOf({ kind: 'overtime', rule });
    itemsByRule.set(rule, (items = { overtime, roundUp: payItemOf({ kind: 'round_up', rule }) }));
  }
  return items;
}

export function premiumItemOf({ name, percent = '100' }: Premium): PayItem {
  return payItemOf({ kind: 'premium', name, factor: new Big(percent).div(100).toFixed() });
}

export function premiumCodeOf(name: string): string {
  return ['premium', ...(foldText(name).match(/[\p{L}\p{N}]+/gu) ?? [])].join('_');
}

function codeOf({ kind, code, name = '', rule }: PayItemFacts): string {
  if (rule) return kind === 'round_up' ? `${ruleCodeOf(rule)}_round_up` : ruleCodeOf(rule);
  if (kind === 'average_rate') return 'overtime_average_rate';
  return kind === 'premium' ? premiumCodeOf(name) : (code ?? kind);
}

/** Its conditions tell one rule of a kind from another. */
export function ruleCodeOf({ kind, afterMinutes, weekdays, dayMinutes }: PayRule): string {
  const conditions = [
    afterMinutes,
    weekdays && `on_${weekdays.join('')}`,
    dayMinutes && `day_${dayMinutes}`,
  ];
  return ['overtime', kind, ...conditions.filter(Boolean)].join('_');
}
