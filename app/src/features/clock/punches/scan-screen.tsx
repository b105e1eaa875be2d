import { useIsFocused } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Utensils from 'lucide-react-native/icons/utensils';
import { useEffect, useState, type ReactNode } from 'react';
import { canLocate } from '#client';
import { useStrings } from '#i18n';
import { useClient, useGo, useMembership, useParams, useSignal } from '#runtime';
import { Button, EmptyState, Screen, Skeleton } from '#ui';
import { useEarlyReturnWarning, usePunch, useWork } from '../../overview/today';
import { useLocationHelp } from '../consent';
import { JobButtons, jobChoiceStrings } from '../job-choice';
import { looseEndStrings } from '../loose-ends';
import { CameraGate } from './camera-gate';
import { strings } from './strings';
import { useDirection, type Direction } from './use-direction';

/** A tab stays mounted out of view, where it must hold neither the camera nor the last visit's choice. */
export default function ScanScreen(): ReactNode {
  const isFocused = useIsFocused();
  const [{ to }, setParams] = useParams<'Scan'>();
  useEffect(() => {
    if (!isFocused && to) setParams({ to: undefined });
  });
  return isFocused && <Visit key={to} asked={to} />;
}

function Visit({ asked }: { asked: Direction | undefined }): ReactNode {
  const t = useStrings(strings);
  const { whichWay, arriving, leaving } = useStrings(looseEndStrings);
  const { whichJob } = useStrings(jobChoiceStrings);
  const work = useWork();
  const { direction, doubt, choose } = useDirection(asked, work);
  const [jobId, setJobId] = useState<string | null>();

  const [isWarned, setIsWarned] = useState(false);
  const warning = useEarlyReturnWarning(work);

  // Before the camera, since a code that waited for an answer could expire.
  if (direction === 'start' && warning && !isWarned)
    return (
      <Screen
        title={t.titles.start}
        width="narrow"
        footer={<Button label={warning.action} look="soft" onPress={() => setIsWarned(true)} />}
      >
        <EmptyState icon={Utensils} tone="attention" title={warning.title} body={warning.body} />
      </Screen>
    );
  if (direction === 'start' && work.mustPickJob && jobId === undefined)
    return (
      <Screen title={whichJob} width="narrow">
        <JobButtons jobs={work.today?.jobs ?? []} onPick={setJobId} />
      </Screen>
    );

  if (direction)
    return (
      <Screen title={t.titles[direction]} width="narrow">
        <PunchScanner direction={direction} jobId={jobId} />
      </Screen>
    );
  const choices = (
    <>
      <Button label={arriving} look="soft" onPress={() => choose('start')} />
      <Button label={leaving} look="soft" onPress={() => choose('end')} />
    </>
  );
  return (
    <Screen title={t.title} width="narrow" footer={doubt && choices}>
      {doubt ? <EmptyState icon={ArrowLeftRight} title={whichWay} body={doubt} /> : <Skeleton />}
    </Screen>
  );
}

function PunchScanner({
  direction,
  jobId,
}: {
  direction: Direction;
  jobId: string | null | undefined;
}): ReactNode {
  const go = useGo();
  const { punch, watch } = useClient();
  const { company } = useMembership();
  const hasLocation = canLocate(useSignal(watch.access));
  const help = useLocationHelp();

  const scan = usePunch(async (payload: string) => {
    try {
      return await (direction === 'end' ? punch.end(payload) : punch.start(payload, jobId));
    } finally {
      go.instead('Today');
    }
  });

  if (direction === 'start' && !company.allowQrWithoutLocation && !hasLocation)
    return help && <EmptyState icon={MapPinOff} tone="attention" {...help} />;
  return <CameraGate onScan={scan.run} />;
}
