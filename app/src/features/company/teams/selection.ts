import { createStore } from '#client';

/** The ids ticked on Team, or null while nobody is being chosen. Thousands would not fit in a link. */
export const selectedMembers = createStore<ReadonlySet<string> | null>(null);
