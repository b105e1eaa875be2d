import { translated } from '../translated';

export const doorProblems = translated({ en: {}, tr: {} });
