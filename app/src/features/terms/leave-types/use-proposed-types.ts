import { PROPOSED_LEAVE_TYPES, type ProposedLeaveType } from '@attendance/domain/leave';
import { presetOfPolicy } from '@attendance/domain/pay';
import { useStrings } from '#i18n';
import { useQuery } from '#runtime';
import { strings } from './strings';
import { useLeaveTypes } from './use-leave-types';

/** The types of the preset that the company's latest pay rules follow, less those that it has something like. */
export function useProposedTypes(): ProposedLeaveType[] {
  const { proposedNames } = useStrings(strings);
  const { all } = useLeaveTypes();
  const [latest] = useQuery('listPayRules').data?.items ?? [];
  const proposed =
    (latest && all.length > 0 && PROPOSED_LEAVE_TYPES[presetOfPolicy(latest) ?? '']) || [];
  return proposed
    .filter(
      ({ kind, pay, accrual }) =>
        !all.some(
          (own) => own.kind === kind && own.pay === pay && own.accrual?.kind === accrual?.kind,
        ),
    )
    .map((type) => ({ ...type, name: proposedNames[type.name] ?? type.name }))
    .filter(({ name }) => !all.some((own) => own.name === name));
}
