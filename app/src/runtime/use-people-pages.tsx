import { MAX_SEARCH_LENGTH, type Input, type Reply } from '@attendance/contract';
import { useEffect, useState, type ReactNode } from 'react';
import type { InputArgs } from '../client';
import { translated, useFormat, useStrings } from '../i18n';
import { Button, Row, Text, TOUCH_SIZE } from '../ui';
import { Pending } from './loaded';
import { useQuery, type Query } from './use-query';

/** A company of up to this many is fetched whole, and searched on the device, offline too. */
export const PEOPLE_PAGE = 1000;
const TYPING_PAUSE_MS = 300;

const strings = translated({
  en: {
    showing: (some: string, all: string) => `Showing ${some} of ${all}`,
    more: 'Show more',
    fetching: 'Fetching the list…',
  },
  tr: {
    showing: (some: string, all: string) => `${all} kişiden ${some} kişi gösteriliyor`,
    more: 'Daha fazla göster',
    fetching: 'Liste getiriliyor…',
  },
});

type ListName =
  'listMembers' | 'getPresence' | 'getReport' | 'listTimesheets' | 'getRota' | 'getBalanceReport';

/** What a reply was asked for with. */
export interface PeoplePage {
  limit: number;
  search?: string;
}

const FIRST_PAGE: PeoplePage = { limit: PEOPLE_PAGE };

interface PagesOptions<Name extends ListName> {
  /** The reply to the same query with only `limit: PEOPLE_PAGE`. */
  first: Query<Reply<Name>>;
  /** How many people a reply was cut from, if it was. */
  matchingIn: (reply: Reply<Name>) => number | undefined;
  everyMs?: number;
  atLeast?: number;
  /** Beside the count of a list that is cut: what is still about everyone. */
  note?: string;
}

export interface PeoplePages<Data> {
  /** It may be that of the search before, so search it on the device as well. */
  data: Data | undefined;
  /** These two are of `data`. */
  page: PeoplePage;
  query: Query<Data>;
  /** Whether the server has yet to say who matches. */
  isBehind: boolean;
  /** For the end of the list. Null where it is whole. */
  more: ReactNode;
}

/** A list of people that may be too long for a device, which the server then searches and cuts. */
export function usePeoplePages<Name extends ListName>(
  name: Name,
  wanted: NonNullable<Input<Name>['query']>,
  { first, matchingIn, everyMs, atLeast = 0, note }: PagesOptions<Name>,
): PeoplePages<Reply<Name>> {
  const t = useStrings(strings);
  const format = useFormat();
  const { search: typed = '', ...narrowing }: { search?: string; show?: string } = wanted;
  const [pages, setPages] = useState(1);
  const isCut = first.data !== undefined && (matchingIn(first.data) ?? 0) > PEOPLE_PAGE;
  const search = useSettled(isCut ? typed.trim().slice(0, MAX_SEARCH_LENGTH) : '') || undefined;

  const limit = Math.max(pages * PEOPLE_PAGE, atLeast);
  const input = [{ query: { ...narrowing, limit, search } }] as InputArgs<ListName>;
  const { show, ...whose } = narrowing;
  const isNarrowed = isCut && Boolean(show ?? search ?? limit > PEOPLE_PAGE);
  const narrowed = useQuery<ListName>(name, ...input, { enabled: isNarrowed, everyMs });
  const asked = (isNarrowed ? narrowed : first) as Query<Reply<Name>>;
  const page = isNarrowed ? { limit, search } : FIRST_PAGE;

  const scope = JSON.stringify(whose);
  const [before, setBefore] = useState<{ scope: string; data: Reply<Name>; page: PeoplePage }>();
  if (isCut && asked.data && asked.data !== before?.data)
    setBefore({ scope, data: asked.data, page });
  if (!isCut) return { data: first.data, page, query: first, isBehind: false, more: null };
  if (!asked.data) {
    const shown = before?.scope === scope ? before : { data: first.data, page: FIRST_PAGE };
    const more = asked.error ? <Pending query={asked} /> : <ListEnd text={t.fetching} />;
    return { ...shown, query: { ...asked, data: shown.data }, isBehind: true, more };
  }

  const matching = matchingIn(asked.data) ?? 0;
  const showing = t.showing(format.decimal(limit), format.decimal(matching));
  const more = matching > limit && (
    <ListEnd text={showing} note={note}>
      <Button
        label={t.more}
        look="soft"
        compact
        onPress={() => setPages(limit / PEOPLE_PAGE + 1)}
      />
    </ListEnd>
  );
  return { data: asked.data, page, query: asked, isBehind: (search ?? '') !== typed.trim(), more };
}

interface ListEndProps {
  text: string;
  note?: string;
  children?: ReactNode;
}

function ListEnd({ text, note, children }: ListEndProps): ReactNode {
  return (
    <Row wrap justify="center" style={{ minHeight: TOUCH_SIZE, rowGap: 4 }}>
      <Text color="muted">{text}</Text>
      {note && (
        <Text variant="caption" align="center">
          {note}
        </Text>
      )}
      {children}
    </Row>
  );
}

function useSettled(text: string): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}
