import { translated } from '../translated';

export const payProblems = translated({ en: {}, tr: {} });
