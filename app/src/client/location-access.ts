import type { LocationAccess } from '../device/ports';

/** An approximate position is kilometres wide, so it can place nobody in a zone. */
export function canLocate(access: LocationAccess | null): access is 'while_in_use' | 'always' {
  return access === 'while_in_use' || access === 'always';
}
