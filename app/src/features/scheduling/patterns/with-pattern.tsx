import type { Pattern } from '@attendance/contract';
import type { ReactNode } from 'react';
import { MissingScreen, useQuery } from '#runtime';

interface WithPatternProps {
  id: string;
  /** Of the screen that stands in until the pattern is there. */
  title: string;
  children: (pattern: Pattern) => ReactNode;
}

export function WithPattern({ id, title, children }: WithPatternProps): ReactNode {
  const patterns = useQuery('listPatterns');
  const pattern = patterns.data?.items.find((other) => other.id === id);
  return pattern ? children(pattern) : <MissingScreen title={title} query={patterns} />;
}
