import { translated } from '../translated';

export const correctionProblems = translated({ en: {}, tr: {} });
