import { translated } from '../translated';

export const punchProblems = translated({ en: {}, tr: {} });
