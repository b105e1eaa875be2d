import type { Member } from '@attendance/contract';
import { useState, type ReactNode } from 'react';
import { translated, useFormat, useStrings } from '../i18n';
import { CheckRow, ListCard, NothingFound, useSearch } from '../ui';
import { useClient } from './app-context';
import { Pending } from './loaded';
import { useAction } from './use-action';
import { useFirstMembers, useMatchingMembers } from './use-members';

const strings = translated({
  en: { everyone: 'Everyone listed', all: (count: string) => `All ${count} people` },
  tr: { everyone: 'Listedeki herkes', all: (count: string) => `${count} kişinin tümü` },
});

interface ChoiceOptions {
  teamId?: string;
  isOffered?: (member: Member) => boolean;
  hintOf?: (member: Member) => string | undefined;
}

interface PeopleChoice {
  chosen: ReadonlySet<string>;
  clear: () => void;
  /** The search, and the row that ticks everyone. */
  controls: ReactNode;
  /** For a `ListScreen`. */
  list: {
    items: readonly Member[];
    keyOf: (member: Member) => string;
    renderItem: (member: Member) => ReactNode;
    empty: ReactNode;
    below: ReactNode;
  };
}

/** Active members to tick. Ticks outlast a search, so that people can be found one after another. */
export function usePeopleChoice({
  teamId,
  isOffered = () => true,
  hintOf,
}: ChoiceOptions): PeopleChoice {
  const t = useStrings(strings);
  const format = useFormat();
  const { api } = useClient();
  const [chosen, setChosen] = useState<ReadonlySet<string>>(new Set());
  const first = useFirstMembers(teamId);
  const { sought, field } = useSearch(first.data?.items.length ?? 0);
  const query = { teamId, show: 'active', search: sought } as const;
  const { data, items, isBehind, more } = useMatchingMembers(first, query);
  const listed = items.filter(isOffered);

  function choose(people: readonly Member[], isChosen: boolean): void {
    setChosen((before) => {
      const next = new Set(before);
      for (const { id } of people) next[isChosen ? 'add' : 'delete'](id);
      return next;
    });
  }

  // Where the list is cut, ticking everyone must not quietly leave out those beyond the page.
  const isCut = Boolean(first.data?.nextCursor && data?.nextCursor);
  const chooseUnlisted = useAction(async (isChosen: boolean) =>
    choose((await api.call('listMembers', { query })).items.filter(isOffered), isChosen),
  );

  const controls = (
    <>
      {field}
      {listed.length > 1 && !isBehind && (
        <ListCard>
          <CheckRow
            label={isCut ? t.all(format.decimal(data?.matching ?? 0)) : t.everyone}
            value={listed.every(({ id }) => chosen.has(id))}
            onChange={isCut ? chooseUnlisted.run : (isChosen) => choose(listed, isChosen)}
          />
        </ListCard>
      )}
    </>
  );
  return {
    chosen,
    clear: () => setChosen(new Set()),
    controls,
    list: {
      items: listed,
      keyOf: ({ id }) => id,
      renderItem: (member) => (
        <CheckRow
          label={member.displayName}
          hint={hintOf?.(member)}
          value={chosen.has(member.id)}
          onChange={(isChosen) => choose([member], isChosen)}
        />
      ),
      empty: first.data ? !isBehind && <NothingFound /> : <Pending query={first} />,
      below: more,
    },
  };
}
