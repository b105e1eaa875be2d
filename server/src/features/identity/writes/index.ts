export { assertSeen, nextRevision, revised } from './revision';
export { unlessRepeated, writeOnce } from './write-once';
