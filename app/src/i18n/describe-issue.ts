import type { Language } from '@attendance/contract';
import type * as z from 'zod';
import { describeReason } from './problems';
import { translated } from './translated';

const strings = translated({
  en: {
    required: 'Fill this in.',
    tooLong: (most: string) => `Use ${most} characters or fewer.`,
    atLeast: (least: string) => `Use ${least} or more.`,
    atMost: (most: string) => `Use ${most} or less.`,
    wholeNumber: 'Use a whole number.',
  },
  tr: {
    required: 'Bu alanı doldurun.',
    tooLong: (most: string) => `En çok ${most} karakter kullanın.`,
    atLeast: (least: string) => `En az ${least} olmalı.`,
    atMost: (most: string) => `En çok ${most} olabilir.`,
    wholeNumber: 'Tam sayı girin.',
  },
});

/** A broken rule of the contract, as a sentence to put beside its field. */
export function describeIssue(language: Language, issue: z.core.$ZodIssue): string {
  const t = strings[language];
  switch (issue.code) {
    case 'too_small':
      return issue.origin === 'string' ? t.required : t.atLeast(String(issue.minimum));
    case 'too_big':
      return (issue.origin === 'string' ? t.tooLong : t.atMost)(String(issue.maximum));
    case 'invalid_type':
      return issue.expected === 'int' ? t.wholeNumber : t.required;
    default:
      return describeReason(language, issue.code === 'custom' ? issue.params?.reason : undefined);
  }
}
