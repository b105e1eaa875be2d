import { field } from '../../fields';

/** Where an entry goes in a history of rates, hours or rules. */
export const termDates = {
  /** Today in the company's zone if left out, or the start for a first rate or the company's first hours. */
  from: field.date.optional(),
  /** The date of an entry that this one takes the place of, to move it. */
  replaces: field.date.optional(),
};
