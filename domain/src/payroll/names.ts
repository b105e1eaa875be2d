export interface NameParts {
  firstName: string;
  lastName: string;
}

const PARTICLE =
  /^(al|bin|da|das|de|del|della|den|der|di|dos|du|el|la|le|st\.?|ten|ter|van|von|zu)$/i;
const SUFFIX = /,?\s+(jr|sr|ii|iii|iv)\.?$/i;

/** A proposal: the last word with any particles before it, or what stands before a comma, is the last name. */
export function splitName(name: string): NameParts {
  const suffix = SUFFIX.exec(name)?.[0].replace(',', '') ?? '';
  const [before = '', ...after] = name.replace(SUFFIX, '').split(',');
  if (after.length > 0)
    return { firstName: after.join(',').trim(), lastName: before.trim() + suffix };

  const words = before.trim().split(/\s+/);
  const particle = words.findIndex((word, index) => index > 0 && PARTICLE.test(word));
  const cut = particle > 0 ? particle : Math.max(1, words.length - 1);
  return {
    firstName: words.slice(0, cut).join(' '),
    lastName: (words.slice(cut).join(' ') + suffix).trim(),
  };
}

/** The parts of a whole name whose last name is known, and stands at either end of it. */
export function namePartsIn(name: string, surname: string): NameParts | undefined {
  const lastName = surname.normalize();
  if (!lastName) return undefined;
  if (name.endsWith(` ${lastName}`))
    return { firstName: name.slice(0, -lastName.length).trim(), lastName };
  const [, firstName] =
    (name.startsWith(lastName) && /^[, ]+(.+)/.exec(name.slice(lastName.length))) || [];
  return firstName ? { firstName, lastName } : undefined;
}
