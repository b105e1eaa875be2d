import { ApiCaller } from '../../dev/api-caller';

export async function makeKey(server, manager, role, name = 'Payroll script') {
  const { id, token } = await manager.call('createApiKey', { body: { name, role } });
  return Object.assign(new ApiCaller(server.url, token), { id, secret: token });
}
