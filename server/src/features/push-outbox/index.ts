export { listNames, type PushWording, type PushWords } from './push-wording';
export { queuePushes, SUBJECTS_NAMED, type NewPush } from './queue-pushes';
