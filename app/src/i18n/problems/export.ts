import { translated } from '../translated';

export const exportProblems = translated({ en: {}, tr: {} });
