export {
  kindOfField,
  type AuditedField,
  type FieldKind,
  type ReferenceField,
} from './audited-fields';
export type { AuditedRow } from './compare-rows';
export { isRecording, record, recordingChanges, recordRows } from './record-changes';
export { assertSeen, nextRevision, revised } from './revision';
export { watch, watchThrough } from './watch';
export { unlessRepeated, writeOnce } from './write-once';
