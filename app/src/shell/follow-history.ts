import { SECOND } from '@attendance/domain/calendar';
import type { NavigationContainerRef } from '@react-navigation/native';
import type { Store } from '../client';
import type { PageHistory, Unsubscribe } from '../device/ports';
import { openSheets } from '../ui';
import type { Linking, RootParams } from './linking';
import { placeOf, stateOf, type Place } from './place';

export interface Visit {
  place?: Place;
  /** How many of the app's entries lie behind it. */
  depth: number;
  /** The key of the screen in the entry before it. */
  cameFrom?: string;
  /** A copy of the first entry, made so that Back would close a sheet rather than leave the app. */
  isSpare?: boolean;
}

export const entryOf = (history: PageHistory): Visit => ({
  depth: 0,
  ...(history.stored() as object),
});

const keyInView = (place: Place | undefined): string | undefined => place?.trail.at(-1)?.key;

export function placeInHistory(history: PageHistory, linking: Linking): Place {
  const { place } = entryOf(history);
  return place && linking.canOpen(place) ? place : linking.placeAt(history.path());
}

/**
 * Gives each screen that is visited an entry, with the whole place stored in it. React Navigation's
 * own history mirrors its stack, so it loses entries whenever the side bar closes screens.
 *
 * @param visited The name of the screen that someone has just asked for.
 * @param openedAt The entry that the screens were first drawn from.
 */
export function followHistory(
  history: PageHistory,
  navigator: NavigationContainerRef<RootParams>,
  linking: Linking,
  visited: Store<string | undefined>,
  openedAt: Visit,
): Unsubscribe {
  let current = openedAt;
  let ownMove: ReturnType<typeof setTimeout> | undefined;

  function write(how: 'push' | 'replace', entry: Visit): void {
    const place = placeOf(navigator.getRootState());
    current = { ...entry, place };
    history[how](linking.addressOf(place), current);
  }

  function move(steps: number): void {
    if (steps === 0) return write('replace', current);
    // A browser drops its oldest entries, and says nothing of a move to one of them.
    ownMove = setTimeout(endOwnMove, SECOND);
    history.move(steps);
  }

  function endOwnMove(): void {
    clearTimeout(ownMove);
    ownMove = undefined;
    const arrived = entryOf(history);
    current = arrived.depth === current.depth ? { ...arrived, cameFrom: undefined } : arrived;
    followScreens();
  }

  function followScreens(): void {
    if (ownMove) return;
    const inView = navigator.getCurrentRoute();
    const isVisit = visited.get() === inView?.name;
    const cameFrom = keyInView(current.place);
    visited.set(undefined);

    if (inView?.key === cameFrom) write('replace', current);
    else if (isVisit && current.isSpare) write('replace', { depth: current.depth, cameFrom });
    else if (isVisit) write('push', { depth: current.depth + 1, cameFrom });
    else if (inView?.key === current.cameFrom) move(-1);
    else write('replace', current);
  }

  function followSheets(): void {
    if (!ownMove && current.depth === 0 && openSheets.get().length > 0)
      write('push', { depth: 1, isSpare: true });
  }

  function followBrowser(): void {
    if (ownMove) return endOwnMove();
    const left = current;
    current = entryOf(history);
    // By a move, since Chrome's Back skips a page that adds an entry with no tap.
    const stay = (): void => move(left.depth - current.depth);
    const sheets = openSheets.get();

    if (sheets.length > 0) {
      sheets.at(-1)?.();
      return left.isSpare && sheets.length === 1 ? write('replace', current) : stay();
    }
    if (left.isSpare) {
      write('replace', current);
      return history.move(-1);
    }
    const before = navigator.getState();
    navigator.resetRoot(stateOf(placeInHistory(history, linking)));
    // A form with unsaved text has refused, and asks first.
    if (navigator.getState() === before) stay();
  }

  const stops = [
    navigator.addListener('state', followScreens),
    openSheets.subscribe(followSheets),
    history.onMove(followBrowser),
    () => clearTimeout(ownMove),
  ];
  // Back may have been pressed while the screens were being drawn.
  if (entryOf(history).depth === current.depth) write('replace', entryOf(history));
  else followBrowser();
  return () => stops.forEach((stop) => stop());
}
