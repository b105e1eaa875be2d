import type { Feature } from '../../../feature';
import { getAuditCsv } from './get-audit-csv';
import { listAuditEntries } from './list-entries';

export const auditFeature: Feature = { useCases: { listAuditEntries, getAuditCsv } };

export { auditing, type AuditListener } from './auditing';
export { changeAsServer } from './change-as-server';
export type { NewAuditEntry } from './write-entries';
