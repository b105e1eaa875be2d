import { translated } from '../translated';

export const scheduleProblems = translated({ en: {}, tr: {} });
