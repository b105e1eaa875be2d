import { translated } from '../translated';

export const messageProblems = translated({ en: {}, tr: {} });
