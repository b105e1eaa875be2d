import type { Holiday } from '@attendance/domain/pay';
import Globe from 'lucide-react-native/icons/globe';
import { useState, type ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { Pending, useAction, useFinish, useQuery, useWrite } from '#runtime';
import { Button, CheckRow, EmptyState, ListRow, ListScreen, Pill, Text } from '#ui';
import { CostPreview } from '../../payroll/cost-preview';
import { useIsLocked } from '../dated-terms';
import { PlaceCard, type HolidayPlace } from './place-card';
import { strings } from './strings';
import { useHolidayDate } from './use-holiday-date';
import { useYear, YearPicker } from './year-picker';

export default function PublicHolidaysScreen(): ReactNode {
  const t = useStrings(strings);
  const { language } = useFormat();
  const write = useWrite();
  const finish = useFinish();
  const year = useYear();
  const when = useHolidayDate();
  const isLocked = useIsLocked();
  const [place, setPlace] = useState<HolidayPlace>({ country: '' });
  const [ticks, setTicks] = useState<Record<string, boolean>>({});

  const hasPlace = place.country !== '';
  const own = useQuery('listHolidays', { query: {} });
  const added = own.data?.items;
  const proposals = useQuery(
    'proposeHolidays',
    { query: { ...place, year, language } },
    { enabled: hasPlace },
  );
  const { items: publicDays = [], others = [] } = (added && proposals.data) ?? {};
  const items = [...publicDays, ...others];
  const isWanted = (holiday: Holiday): boolean => ticks[holiday.date] ?? !others.includes(holiday);

  function whyNotOffered({ date }: Holiday): string | null {
    if (added?.some((holiday) => holiday.date === date)) return t.alreadyAdded;
    return isLocked(date) ? t.locked : null;
  }

  const holidays = items.filter((item) => !whyNotOffered(item) && isWanted(item));
  const adding = useAction(async () => {
    await write('addHolidays', { body: { holidays }, revision: own.data?.revision });
    finish(t.addedMany(holidays.length));
  });

  function renderItem(holiday: Holiday): ReactNode {
    const { name, date } = holiday;
    const reason = whyNotOffered(holiday);
    if (reason)
      return (
        <ListRow
          title={name}
          subtitle={when(holiday)}
          trailing={<Pill label={reason} tone="neutral" />}
        />
      );
    return (
      <CheckRow
        label={name}
        hint={others.includes(holiday) ? `${when(holiday)} · ${t.notPublic}` : when(holiday)}
        value={isWanted(holiday)}
        onChange={(isTicked) => setTicks({ ...ticks, [date]: isTicked })}
      />
    );
  }

  function renderEmpty(): ReactNode {
    if (!hasPlace)
      return <EmptyState icon={Globe} title={t.chooseCountry} body={t.chooseCountryBody} />;
    if (!added || !proposals.data) return <Pending query={added ? proposals : own} />;
    return <EmptyState icon={Globe} title={t.emptyTitle(String(year))} body={t.noneKnown} />;
  }

  return (
    <ListScreen
      title={t.publicHolidays}
      actions={<YearPicker />}
      above={
        <>
          <PlaceCard place={place} onChange={setPlace} />
          {items.length > 0 && <Text variant="caption">{`${t.checkList} ${t.credit}`}</Text>}
        </>
      }
      items={items}
      keyOf={(holiday) => holiday.date}
      renderItem={renderItem}
      empty={renderEmpty()}
      footer={
        holidays.length > 0 && (
          <>
            <CostPreview brief change={{ holidays }} />
            <Button label={t.addMany(holidays.length)} busy={adding.busy} onPress={adding.run} />
          </>
        )
      }
    />
  );
}
