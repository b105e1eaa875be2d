import { randomUUID } from 'node:crypto';
import { openWorkplace } from '../../workplace';

const ofEmployee = ({ employee }) => ({ params: { id: employee.memberId } });
const staffList = () => ({ body: Buffer.from('Name,Hourly rate\nHasan,90\n') });

async function offerToEmployee({ employee: { email } }, server) {
  const { manager } = await openWorkplace(server);
  const { id } = await manager.call('addMember', { body: { displayName: 'Ayşe Kaya', email } });
  return { params: { id } };
}

export default {
  getMember: ofEmployee,
  addMember: () => ({
    body: { displayName: 'Hasan', email: `${randomUUID()}@example.com`, hourlyRate: '90' },
  }),
  updateMember: (workplace) => ({
    ...ofEmployee(workplace),
    body: { role: 'manager', payrollId: 'P-7' },
  }),
  updateMembers: ({ employee }) => ({ body: { memberIds: [employee.memberId], onPayroll: false } }),
  setMembersSchedule: ({ employee }) => ({ body: { memberIds: [employee.memberId], days: null } }),
  setRetention: () => ({ body: { years: 10 } }),
  confirmTakeover: ofEmployee,
  linkMember: async ({ manager, employee: { memberId } }) => {
    const { id } = await manager.call('addMember', { body: { displayName: 'Ayşe Kaya' } });
    return { params: { id }, body: { memberId } };
  },
  detachAccount: ofEmployee,
  deleteMember: async ({ manager }) => {
    const { id } = await manager.call('addMember', { body: { displayName: 'Ayşe Kaya' } });
    return { params: { id } };
  },
  importMembers: staffList,
  previewImport: staffList,
  listImportColumns: staffList,
  acceptOffer: offerToEmployee,
  declineOffer: offerToEmployee,
};
