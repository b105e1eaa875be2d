import { MAX_SEARCH_LENGTH, type Input, type Reply } from '@attendance/contract';
import { useEffect, useState, type ReactNode } from 'react';
import type { InputArgs } from '../client';
import { translated, useFormat, useStrings } from '../i18n';
import { Button, Column, Text } from '../ui';
import { Pending } from './loaded';
import { useQuery, type Query } from './use-query';

/** A company of up to this many is fetched whole, and searched on the device, offline too. */
export const PEOPLE_PAGE = 1000;
const TYPING_PAUSE_MS = 300;

const strings = translated({
  en: { showing: (some: string, all: string) => `Showing ${some} of ${all}`, more: 'Show more' },
  tr: {
    showing: (some: string, all: string) => `${all} kişiden ${some} kişi gösteriliyor`,
    more: 'Daha fazla göster',
  },
});

type ListName = 'listMembers' | 'getPresence';

interface PagesOptions<Name extends ListName> {
  /** The reply to the same query with only `limit: PEOPLE_PAGE`. */
  first: Query<Reply<Name>>;
  /** How many people a reply was cut from, if it was. */
  matchingIn: (reply: Reply<Name>) => number | undefined;
  everyMs?: number;
  atLeast?: number;
}

export interface PeoplePages<Data> {
  /** It may be that of the search before, so search it on the device as well. */
  data: Data | undefined;
  /** Whether the server has yet to say who matches. */
  isBehind: boolean;
  /** For the end of the list. Null where it is whole. */
  more: ReactNode;
}

/** A list of people that may be too long for a device, which the server then searches and cuts. */
export function usePeoplePages<Name extends ListName>(
  name: Name,
  { search: typed = '', ...narrowing }: NonNullable<Input<Name>['query']>,
  { first, matchingIn, everyMs, atLeast = 0 }: PagesOptions<Name>,
): PeoplePages<Reply<Name>> {
  const t = useStrings(strings);
  const format = useFormat();
  const [pages, setPages] = useState(1);
  const isCut = first.data !== undefined && (matchingIn(first.data) ?? 0) > PEOPLE_PAGE;
  const search = useSettled(isCut ? typed.trim().slice(0, MAX_SEARCH_LENGTH) : '') || undefined;

  const limit = Math.max(pages * PEOPLE_PAGE, atLeast);
  const input = [{ query: { ...narrowing, limit, search } }] as InputArgs<ListName>;
  const isNarrowed = isCut && Boolean(narrowing.show ?? search ?? limit > PEOPLE_PAGE);
  const narrowed = useQuery<ListName>(name, ...input, { enabled: isNarrowed, everyMs });
  const asked = (isNarrowed ? narrowed : first) as Query<Reply<Name>>;

  const [before, setBefore] = useState<{ teamId?: string; data: Reply<Name> }>();
  const { teamId } = narrowing;
  if (isCut && asked.data && asked.data !== before?.data) setBefore({ teamId, data: asked.data });
  if (!isCut) return { data: first.data, isBehind: false, more: null };
  if (!asked.data) {
    const data = before && before.teamId === teamId ? before.data : first.data;
    return { data, isBehind: true, more: <Pending query={asked} /> };
  }

  const matching = matchingIn(asked.data) ?? 0;
  const more = matching > limit && (
    <Column gap={8} style={{ alignItems: 'center', paddingBottom: 12 }}>
      <Text color="muted">{t.showing(format.decimal(limit), format.decimal(matching))}</Text>
      <Button
        label={t.more}
        look="soft"
        compact
        onPress={() => setPages(limit / PEOPLE_PAGE + 1)}
      />
    </Column>
  );
  return { data: asked.data, isBehind: (search ?? '') !== typed.trim(), more };
}

function useSettled(text: string): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}
