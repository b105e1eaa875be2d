import { filterByText } from '@attendance/domain/typed';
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
import type { LivePerson } from '../live-rows';
import type { LiveViewProps } from '../live-view';
import { strings } from '../strings';
import { deskGroupsOf, HEAD_COUNTS, type HeadCount } from './desk-groups';
import { HeadCounts } from './head-counts';
import { deskStrings } from './strings';
import { useLiveColumns } from './use-live-columns';

const idOf = ({ id }: LivePerson): string => id;

/** Live at a wide screen: a line for each person, with their day against the clock. */
export function LiveDesk({ presence, teamId, teamField, onOpen }: LiveViewProps): ReactNode {
  const t = useStrings(strings);
  const desk = useStrings(deskStrings);
  const format = useFormat();
  const updatedAt = useUpdatedAt(presence);
  const [count, setCount] = useState<HeadCount | null>(null);

  const { data } = presence;
  const groups = useMemo(() => (data ? deskGroupsOf(data) : []), [data]);
  const people = useMemo(() => groups.flatMap((group) => group.people), [groups]);
  const { sought, field: searchField } = useSearch(people.length);
  const columns = useLiveColumns(people);

  const sections = useMemo(
    () =>
      groups.flatMap(({ key, kind, zoneName, people: all }) => {
        const items = filterByText(
          count ? all.filter(HEAD_COUNTS[count]) : all,
          sought,
          ({ displayName }) => displayName,
        );
        const name = {
          zone: zoneName,
          no_zone: t.noZone,
          due_later: desk.counts.due_later,
          ...t.states,
        }[kind];
        const isShown = items.length > 0 || (kind === 'zone' && !count && !sought);
        return isShown ? { key, title: `${name} · ${format.decimal(items.length)}`, items } : [];
      }),
    [groups, count, sought, t, desk, format],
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
      {people.length > 0 ? (
        <Column gap={8} grow style={page}>
          {notices}
          <HeadCounts people={people} chosen={count} onChoose={setCount} />
          <DeskTable
            columns={columns}
            sections={sections}
            keyOf={idOf}
            onOpen={onOpen}
            empty={<NothingFound />}
            below={
              <>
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
