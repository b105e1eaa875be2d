import { field } from '@attendance/contract';
import { addDays, weekOf } from '@attendance/domain/calendar';
import { policyOn } from '@attendance/domain/pay';
import Users from 'lucide-react-native/icons/users';
import { useMemo, type ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { Pending, useParams, useQuery, useToday } from '#runtime';
import { EmptyState, NothingFound, Stepper, useIsWide, useStableCallback } from '#ui';
import { useTeamFilter } from '../../company/teams';
import { DeskRota } from './desk/desk-rota';
import { EditNotices } from './edits/edit-notices';
import { useBuilder } from './edits/use-builder';
import { useCopyWeek } from './edits/use-copy-week';
import { useEditor } from './edits/use-editor';
import { PhoneRota } from './phone/phone-rota';
import { usePublishing } from './publish/use-publishing';
import { strings } from './strings';
import { useOpenShifts } from './week/use-open-shifts';
import { useRotaPages } from './week/use-rota-pages';
import { useRotaWords } from './week/use-rota-words';
import { useSections } from './week/use-sections';
import { useWeek } from './week/use-week';

export default function RotaScreen(): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const isWide = useIsWide();
  const today = useToday();
  const [params, setParams] = useParams<'Rota'>();
  const date = field.date.safeParse(params.date).data ?? today;
  const { weekStart } = policyOn(useQuery('listPayRules').data?.items ?? [], today);
  const { teamId, field: teamField } = useTeamFilter();

  const range = weekOf(date, weekStart);
  const pages = useRotaPages(range.from, teamId);
  const week = useWeek(range, teamId, pages);
  const words = useRotaWords();
  const editor = useEditor(week);
  const open = useOpenShifts(week, editor);
  const sections = useSections(week, pages.sought);
  const people = useMemo(() => sections.flatMap(({ items }) => items), [sections]);
  const isOneDay = isWide && params.view === 'day';
  const dates = useMemo(() => (isOneDay ? [date] : week.dates), [isOneDay, date, week.dates]);
  const builder = useBuilder({ week, editor, open, people, dates, keepsSelection: isWide });
  const copy = useCopyWeek(week, editor);
  const publishing = usePublishing({ week, editor, open, words });

  function renderEmpty(): ReactNode {
    if (!week.query.data) return <Pending query={week.query} />;
    if (pages.hasAnyone) return !pages.isBehind && <NothingFound />;
    return <EmptyState icon={Users} title={t.nobodyTitle} body={t.nobodyBody} />;
  }

  const shown = isOneDay ? format.longDay(date) : words.week(week);
  const onStep = useStableCallback((step: number) =>
    setParams({ date: isOneDay ? addDays(date, step) : addDays(week.from, 7 * step) }),
  );
  const stepper = useMemo(
    () => (
      <Stepper
        value={shown}
        previousLabel={isOneDay ? t.previousDay : t.previousWeek}
        nextLabel={isOneDay ? t.nextDay : t.nextWeek}
        onStep={onStep}
      />
    ),
    [shown, isOneDay, t, onStep],
  );
  const Layout = isWide ? DeskRota : PhoneRota;

  return (
    <>
      <Layout
        tools={{ week, words, editor, builder, open }}
        {...{ date, dates, sections, stepper, teamField, publishing }}
        searchField={pages.searchField}
        more={pages.more}
        copyButton={copy.button}
        empty={renderEmpty()}
        notices={
          <>
            <EditNotices week={week} editor={editor} words={words} />
            {copy.notice}
          </>
        }
      />
      {publishing.sheet}
    </>
  );
}
