import type { Instant } from '@attendance/domain/calendar';
import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useFormat, useStrings } from '#i18n';
import { useMinute } from '#runtime';
import { Pill, Text, type TableColumn } from '#ui';
import { jobChoiceStrings, useJobName } from '../../../clock/job-choice';
import { concernsOf } from '../concerns';
import type { LivePerson } from '../live-rows';
import { describeStatus } from '../person-row';
import { AxisLabels, DayBars } from './day-bars';
import { deskStrings } from './strings';
import { timeAxisOf } from './time-axis';

/** The side bar and the columns before the day's. */
const WIDTH_BEFORE_AXIS = 760;
const WIDTH_OF_TICK = 64;

export function useLiveColumns(people: readonly LivePerson[]): TableColumn<LivePerson>[] {
  const t = useStrings(deskStrings);
  const { job } = useStrings(jobChoiceStrings);
  const format = useFormat();
  const jobName = useJobName();
  const now = useMinute();
  const mostTicks = Math.max(
    2,
    Math.floor((useWindowDimensions().width - WIDTH_BEFORE_AXIS) / WIDTH_OF_TICK),
  );

  return useMemo(() => {
    const axis = timeAxisOf(people, format.wallClock, now, mostTicks);
    const jobColumn = {
      title: job,
      share: 1.3,
      render: ({ jobId }: LivePerson) => (
        <Text color="muted" numberOfLines={1}>
          {jobName(jobId)}
        </Text>
      ),
    };
    return [
      {
        title: t.columns.name,
        share: 2.6,
        render: ({ displayName }) => (
          <Text variant="strong" numberOfLines={1}>
            {displayName}
          </Text>
        ),
      },
      ...(people.some(({ jobId }) => jobId) ? [jobColumn] : []),
      {
        title: t.columns.now,
        width: 190,
        render: (person) => <Status person={person} now={now} />,
      },
      {
        title: t.columns.since,
        width: 80,
        render: ({ timeline }) =>
          timeline?.shifts[0] ? format.time(timeline.shifts[0].startAt) : '–',
      },
      {
        title: t.columns.day,
        share: Math.min(8, mostTicks),
        header: <AxisLabels axis={axis} />,
        render: ({ timeline }) => <DayBars timeline={timeline} axis={axis} now={now} />,
      },
    ];
  }, [people, t, job, format, jobName, now, mostTicks]);
}

/** There is room for one thing, and the person's panel has the rest. */
function Status({ person, now }: { person: LivePerson; now: Instant }): ReactNode {
  const t = useStrings(deskStrings);
  const format = useFormat();
  const [first, ...others] = concernsOf(format, person, now);

  if (first)
    return (
      <>
        <Pill {...first} />
        {others.length > 0 && <Text variant="caption">{`+${others.length}`}</Text>}
      </>
    );
  if ('shiftId' in person) return <Pill label={t.states.in} />;
  if ('dueAt' in person)
    return (
      <Text variant="caption" numberOfLines={1}>
        {describeStatus(format, person)}
      </Text>
    );
  return (
    <Pill
      tone={person.state === 'not_arrived' ? 'error' : 'neutral'}
      label={t.states[person.state]}
    />
  );
}
