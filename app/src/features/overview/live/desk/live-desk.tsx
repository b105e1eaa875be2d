import Radio from 'lucide-react-native/icons/radio';
import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useFormat, useStrings } from '#i18n';
import { LastUpdated, Pending, useUpdatedAt } from '#runtime';
import {
  Column,
  DeskTable,
  EmptyState,
  NothingFound,
  ScreenFrame,
  Text,
  usePageStyle,
  useSearch,
} from '#ui';
import { NotificationsOffer } from '../../../messaging/pushes';
import { SetupChecklist } from '../../setup';
import { LiveLinks } from '../live-links';
import { LiveNotices } from '../live-notices';
import { matchingIn, type LivePerson } from '../live-rows';
import type { LiveViewProps } from '../live-view';
import { strings } from '../strings';
import { everyoneIn, usePresencePages } from '../use-presence';
import { deskGroupsOf, type HeadCount } from './desk-groups';
import { HeadCounts } from './head-counts';
import { deskStrings } from './strings';
import { useLiveColumns } from './use-live-columns';

const idOf = ({ id }: LivePerson): string => id;

/** Live at a wide screen: a line for each person, with their day against the clock. */
export function LiveDesk(view: LiveViewProps): ReactNode {
  const {
    presence,
    asked: { teamId },
    teamField,
    onOpen,
  } = view;
  const t = useStrings(strings);
  const desk = useStrings(deskStrings);
  const format = useFormat();
  const updatedAt = useUpdatedAt(presence);
  const [count, setCount] = useState<HeadCount | null>(null);

  const firstPeople = useMemo(() => everyoneIn(presence.data), [presence.data]);
  const { sought, field: searchField } = useSearch(firstPeople.length);
  const show = count ?? undefined;
  const { data, counts, more, isBehind } = usePresencePages(view, show, sought);
  const groups = useMemo(() => (data ? deskGroupsOf(data) : []), [data]);
  const columns = useLiveColumns(useMemo(() => everyoneIn(data), [data]));

  const sections = useMemo(
    () =>
      groups.flatMap(({ key, kind, zoneName, size, people }) => {
        const items = matchingIn({ people }, show, sought);
        const name = {
          zone: zoneName,
          no_zone: t.noZone,
          due_later: desk.counts.due_later,
          ...t.states,
        }[kind];
        const isShown = (size ?? items.length) > 0 || (kind === 'zone' && !show && !sought);
        return isShown
          ? { key, title: `${name} · ${format.decimal(size ?? items.length)}`, items }
          : [];
      }),
    [groups, show, sought, t, desk, format],
  );

  const tools = (
    <>
      {teamField}
      {searchField && <Column style={styles.search}>{searchField}</Column>}
      {updatedAt && <Text variant="caption">{desk.updated(format.time(updatedAt))}</Text>}
    </>
  );
  const page = [usePageStyle('desk'), styles.page];
  const notices = (
    <>
      <LastUpdated query={presence} />
      <LiveNotices teamId={teamId} lacksSchedule={data?.hasSchedule === false} />
    </>
  );

  return (
    <ScreenFrame title={t.live} width="desk" tools={tools} actions={<LiveLinks />}>
      {firstPeople.length > 0 ? (
        <Column gap={8} grow style={page}>
          {notices}
          <HeadCounts counts={counts} chosen={count} onChoose={setCount} />
          <DeskTable
            columns={columns}
            sections={sections}
            keyOf={idOf}
            onOpen={onOpen}
            empty={!isBehind && <NothingFound />}
            below={
              <>
                {more}
                <NotificationsOffer />
                <SetupChecklist />
              </>
            }
          />
        </Column>
      ) : (
        <ScrollView tabIndex={0} contentContainerStyle={[page, styles.spaced]}>
          {notices}
          <SetupChecklist />
          {data ? (
            <EmptyState icon={Radio} title={t.nobodyTitle} body={t.nobodyBody} />
          ) : (
            <Pending query={presence} />
          )}
        </ScrollView>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  page: { paddingBottom: 12 },
  spaced: { gap: 12 },
  search: { width: 200 },
});
