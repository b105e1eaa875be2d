import type { Member } from '@attendance/contract';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { commonStrings, useStrings } from '#i18n';
import { useSignal } from '#runtime';
import { Button, CheckRow, Column, ListCard, Row } from '#ui';
import { selectedMembers } from '../../../company/teams';
import { ChangeSheet } from './change-sheet';
import { selectionStrings } from './strings';

interface Selection {
  /** The button that begins it, or once it has begun, the row that ticks everyone. */
  control: ReactNode;
  /** What the table needs while people are being chosen. */
  table?: {
    isChecked: (member: Member) => boolean;
    onOpen: (member: Member) => void;
    footer: ReactNode;
  };
}

function tick(members: readonly Member[], isTicked: boolean): void {
  const ids = new Set(selectedMembers.get());
  for (const { id } of members) ids[isTicked ? 'add' : 'delete'](id);
  selectedMembers.set(ids);
}

const toggle = (member: Member): void => tick([member], !selectedMembers.get()?.has(member.id));
const stop = (): void => selectedMembers.set(null);

/** Ticks outlast a search, so that people can be found one after another. */
export function useSelection(listed: readonly Member[]): Selection {
  const t = { ...useStrings(commonStrings), ...useStrings(selectionStrings) };
  const ids = useSignal(selectedMembers);
  const [isChanging, setIsChanging] = useState(false);
  const isChecked = useCallback(({ id }: Member) => ids?.has(id) ?? false, [ids]);
  useEffect(() => stop, []);
  // Someone ticked may since have been searched out of a list that the server cuts.
  const [seen] = useState(() => new Map<string, Member>());
  if (ids) for (const member of listed) seen.set(member.id, member);

  if (!ids)
    return {
      control: (
        <Button
          label={t.select}
          icon={ListChecks}
          look="soft"
          compact
          onPress={() => tick([], true)}
        />
      ),
    };

  const footer = (
    <Row gap={8}>
      <Button label={t.cancel} look="soft" onPress={stop} />
      <Column grow>
        <Button
          label={t.change(ids.size)}
          disabled={ids.size === 0}
          onPress={() => setIsChanging(true)}
        />
      </Column>
      {isChanging && (
        <ChangeSheet
          people={[...seen.values()].filter(isChecked)}
          onClose={() => setIsChanging(false)}
        />
      )}
    </Row>
  );
  return {
    table: { isChecked, onOpen: toggle, footer },
    control: listed.length > 1 && (
      <ListCard>
        <CheckRow
          label={t.all(listed.length)}
          value={listed.every(isChecked)}
          onChange={(isTicked) => tick(listed, isTicked)}
        />
      </ListCard>
    ),
  };
}
