import * as z from 'zod';
import { because, field, personName } from '../../fields';
import { defineRoutes } from '../../route';

export const CODE_MINUTES = 10;

/** The fixed code that an operator may give an app store's reviewers. */
export const REVIEWER_CODE = /^\d{24,64}$/;

export const signInRoutes = defineRoutes({
  requestCode: {
    method: 'POST',
    path: '/auth/request-code',
    summary: 'Mail a one-time code to an address, whether or not it has an account',
    access: 'anyone',
    audit: { none: "It concerns only the caller's account" },
    slow: true,
    body: z.object({ email: field.email, language: field.language.optional() }),
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/verify-code',
    summary: 'Trade a code for a session; with a name, sign up an unknown address',
    access: 'anyone',
    audit: { none: "It concerns only the caller's account" },
    body: z.object({
      email: field.email,
      code: z
        .string()
        .overwrite((code) => code.replace(/[\s-]/g, ''))
        .refine(
          (code) => /^(\d{6}|\d{12})$/.test(code) || REVIEWER_CODE.test(code),
          because('six_digits', 'A code has six digits, or twelve'),
        ),
      displayName: personName.optional(),
      inviteCode: field.text(40).optional().describe("A company's, where sign-up is by invitation"),
      language: field.language.optional(),
    }),
    reply: z.object({ token: z.string(), userId: field.id, expiresAt: field.instant }),
    refusals: ['code_invalid', 'no_account', 'invite_needed', 'invite_invalid'],
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End this session',
    access: 'user',
    audit: { none: "It concerns only the caller's account" },
  },
});
