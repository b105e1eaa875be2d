import { translated } from '../translated';

export const teamProblems = translated({ en: {}, tr: {} });
