import type { UseCase } from '../../../feature';
import { submitPunch } from './submit-punch';

export const startShift: UseCase<'startShift'> = (services, { caller, body }) => {
  const { method, lat, lng, accuracy = Infinity, mocked } = body;
  const fix = lat === undefined || lng === undefined ? undefined : { lat, lng, accuracy, mocked };
  return submitPunch(services, caller, body, { kind: 'start', method, fix });
};

export const exitZone: UseCase<'exitZone'> = (services, { caller, body }) =>
  submitPunch(services, caller, body, {
    kind: 'exit',
    method: 'auto_exit',
    unconfirmed: body.unconfirmed,
  });

export const takeBreak: UseCase<'takeBreak'> = (services, { caller, body }) =>
  submitPunch(services, caller, body, {
    kind: 'break',
    method: 'break',
    insideZone: body.insideZone,
  });

export const switchJob: UseCase<'switchJob'> = (services, { caller, body }) =>
  submitPunch(services, caller, body, { kind: 'switch', method: 'job_switch' });
