import { filterByText } from '@attendance/domain/typed';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useState, type ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { LastUpdated, Pending, useUpdatedAt, useWhen } from '#runtime';
import {
  Button,
  Card,
  CheckRow,
  EmptyState,
  Heading,
  ListScreen,
  Pill,
  Row,
  Text,
  Toggle,
  useConfirm,
  useSearch,
} from '#ui';
import { useWholePresence } from '../use-presence';
import { strings } from '../strings';
import { isExpected, type RollEntry } from './roll';
import { rollCallStrings } from './strings';
import { useRollCall } from './use-roll-call';

/** A site's heading has no entry. */
interface RollRow {
  site: string;
  ofSite: RollEntry[];
  entry?: RollEntry;
}

const LONG_FROM = 12;

export default function RollCallScreen(): ReactNode {
  const t = useStrings(rollCallStrings);
  const { noZone } = useStrings(strings);
  const { decimal } = useFormat();
  const when = useWhen();
  const confirm = useConfirm();
  const presence = useWholePresence();
  const updatedAt = useUpdatedAt(presence);
  const { startedAt, roll, safeIds, tick, finish } = useRollCall(presence.data);
  const search = useSearch(roll.length, LONG_FROM);
  const [hidesSafe, setHidesSafe] = useState(false);

  const isSafe = ({ id }: RollEntry): boolean => safeIds.has(id);
  const expected = roll.filter(isExpected);
  const missing = expected.length - expected.filter(isSafe).length;
  const verdict = missing > 0 ? t.missing(decimal(missing)) : t.allSafe;

  const siteOf = (entry: RollEntry): string =>
    isExpected(entry) ? (entry.site ?? noZone) : t.notClockedIn;
  const rows = [...new Set(roll.map(siteOf))].flatMap((site): RollRow[] => {
    const ofSite = roll.filter((entry) => siteOf(entry) === site);
    const shown = filterByText(
      ofSite.filter((entry) => !hidesSafe || !isSafe(entry)),
      search.sought,
      ({ displayName }) => displayName,
    );
    return [{ site, ofSite }, ...shown.map((entry) => ({ site, ofSite, entry }))];
  });

  function renderRow({ site, ofSite, entry }: RollRow): ReactNode {
    if (entry)
      return (
        <CheckRow
          label={entry.displayName}
          hint={entry.state === 'on_shift' ? undefined : t.hints[entry.state]}
          value={isSafe(entry)}
          onChange={(value) => tick(entry.id, value)}
        />
      );
    return (
      <Row style={{ minHeight: 56 }}>
        <Heading style={{ flex: 1 }}>{site}</Heading>
        <Pill
          tone={ofSite.every(isSafe) ? 'primary' : 'neutral'}
          label={t.progress(decimal(ofSite.filter(isSafe).length), decimal(ofSite.length))}
        />
      </Row>
    );
  }

  async function askToFinish(): Promise<void> {
    if (await confirm({ title: verdict, body: t.finishBody, action: t.clear, destructive: true }))
      finish();
  }

  return (
    <ListScreen
      title={t.title}
      above={
        <>
          {!presence.data && roll.length === 0 && <Pending query={presence} />}
          {presence.data && expected.length === 0 && (
            <>
              <LastUpdated query={presence} />
              <EmptyState icon={ClipboardCheck} title={t.nobodyTitle} body={t.nobodyBody} />
            </>
          )}
          {expected.length > 0 && (
            <Card gap={4}>
              <Text variant="title" color={missing > 0 ? 'error' : 'primary'} aria-live="polite">
                {verdict}
              </Text>
              {updatedAt && <Text>{t.asOf(when(updatedAt))}</Text>}
              <Text variant="caption">{t.howTo}</Text>
            </Card>
          )}
          {search.field}
          {search.field && (
            <Toggle label={t.onlyMissing} value={hidesSafe} onChange={setHidesSafe} />
          )}
        </>
      }
      items={rows}
      keyOf={({ site, entry }) => entry?.id ?? site}
      groupOf={({ site }) => site}
      renderItem={renderRow}
      footer={
        startedAt !== undefined && (
          <>
            <Text variant="caption" align="center">
              {t.began(when(startedAt))}
            </Text>
            <Button label={t.finish} look="soft" onPress={askToFinish} />
          </>
        )
      }
    />
  );
}
