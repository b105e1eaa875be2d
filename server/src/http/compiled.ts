import { z } from 'zod';
import { onceEach } from '../lib/once-each';

/** The same checks, several times as quick. The app cannot have them, as they are made by `eval`. */
export const compiled = onceEach((schema: z.ZodType) => z.compile(schema));
