import { openPaidWorkplace } from './paid-workplace';

/** A paid workplace, with calls about Ayşe unless they name someone else. */
export async function openEmployer(server, options?) {
  const workplace = await openPaidWorkplace(server, options);
  const { manager, employee } = workplace;
  const input = (body, { memberId } = employee) => ({ params: { id: memberId }, body });
  return {
    ...workplace,
    update: (body, person?) => manager.call('updateMember', input(body, person)),
    refusal: (body, person?) => manager.refusal('updateMember', input(body, person)),
    async absences({ memberId } = employee) {
      const { items } = await manager.call('getAttendance', { query: { month: '2026-03' } });
      return items.find((item) => item.memberId === memberId)?.absences;
    },
    async rotaRow(from, { memberId } = employee) {
      const { members, distinctDays } = await manager.call('getRota', { query: { from } });
      const { worksShifts, days } = members.find(({ id }) => id === memberId);
      return { worksShifts, blocks: days.map((day) => distinctDays[day].blocks.length).join('') };
    },
  };
}
