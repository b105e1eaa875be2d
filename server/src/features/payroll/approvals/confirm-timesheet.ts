import { rangeOf } from '@attendance/contract';
import { readCompany } from '#db';
import type { UseCase } from '../../../feature';
import { Refusal } from '../../../refusal';
import { assertUnlocked } from '../../company/profile';
import { writeOnce } from '../../identity/writes';
import { figuresOfMember } from '../figures';
import { loadDayChecker, summaryOf } from './check-days';
import { signOff, stampsToSign } from './sign-off';

export const confirmTimesheet: UseCase<'confirmTimesheet'> = (services, request) =>
  writeOnce(services, request, async (tx) => {
    const { caller, body } = request;
    const { memberId } = caller;
    const now = services.clock();
    const range = rangeOf(body);
    const company = await readCompany(tx, caller.companyId);
    assertUnlocked(company, range.to);

    const check = await loadDayChecker(tx, company, range, now, [memberId]);
    const days = check(await figuresOfMember(tx, company, range, memberId));
    const { digest } = summaryOf(days);
    if (digest !== (body.digest ?? digest)) throw new Refusal('hours_changed');
    const stamps = new Map([[memberId, stampsToSign('confirmation', days)]]);
    await signOff(tx, 'confirmation', caller, range, stamps, now);
  });
