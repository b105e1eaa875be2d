let made = 0;
const newJob = () => ({ body: { name: `Till ${++made}` } });

export default {
  createJob: newJob,
  async updateJob({ manager }) {
    const { id } = await manager.call('createJob', newJob());
    return { params: { id }, ...newJob() };
  },
  async removeJobRate({ manager, employee: { memberId: id } }) {
    const { id: jobId } = await manager.call('createJob', newJob());
    const body = { jobId, hourlyRate: '120' };
    const { from } = await manager.call('setRate', { params: { id }, body });
    return { params: { id, jobId, from } };
  },
};
