import type { PageHistory } from '../ports';

export const history: PageHistory = {
  path: () => window.location.pathname + window.location.search,
  stored: () => window.history.state,
  push: (path, stored) => window.history.pushState(stored, '', path),
  replace: (path, stored) => window.history.replaceState(stored, '', path),
  move: (steps) => window.history.go(steps),
  onMove(listener) {
    window.addEventListener('popstate', listener);
    return () => window.removeEventListener('popstate', listener);
  },
};
