import { admits, type Audience, type ScreenDefinition, type ScreenName } from '../runtime';
import * as features from './features';

export interface NamedScreen extends ScreenDefinition {
  name: string;
}

export interface ScreenMap {
  /** The first is where the app opens. With more than one, they are the tabs. */
  home: NamedScreen[];
  /** Those that open on top of home. */
  stacked: NamedScreen[];
}

/** The route that holds the home screens. */
export const HOME = 'Home';

const HOME_SCREENS: Record<Audience, ScreenName[]> = {
  visitor: ['SignIn'],
  newcomer: ['Welcome'],
  employee: ['Today', 'Scan', 'Month', 'Messages', 'Settings'],
  supervisor: ['Today', 'Scan', 'Month', 'Live', 'Messages', 'Settings'],
  accountant: ['Reports', 'Messages', 'Settings'],
  manager: ['Live', 'Team', 'Setup', 'Reports', 'Inbox', 'Settings'],
  display: ['Door'],
};

export function screenMapFor(audience: Audience): ScreenMap {
  const screens = Object.values(features)
    .flatMap((feature) => Object.entries(feature.screens))
    .map(([name, screen]) => ({ name, ...screen }))
    .filter((screen) => admits(screen.access, audience));
  const home = HOME_SCREENS[audience].flatMap((name) =>
    screens.filter((screen) => screen.name === name),
  );
  return { home, stacked: screens.filter((screen) => !home.includes(screen)) };
}
