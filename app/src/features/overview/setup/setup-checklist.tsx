import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useGo, useMembership, useQuery } from '#runtime';
import { Heading, ListCard, ListRow, Pill, Row, Text } from '#ui';
import { strings } from './strings';

/** What a new company still has to do. Once all is done it shows nothing. */
export function SetupChecklist(): ReactNode {
  const t = useStrings(strings);
  const go = useGo();
  const enabled = useMembership().may('company.manage');
  const { data: setup } = useQuery('getSetup', undefined, { enabled });
  if (!setup) return null;

  const steps = [
    { title: t.steps.zone, isDone: setup.zones > 0, screen: 'Zone' },
    { title: t.steps.hours, isDone: setup.hasSchedule, screen: 'WorkingHours' },
    { title: t.steps.invite, isDone: setup.hasEmployees, screen: 'Team' },
    { title: t.steps.rates, isDone: setup.hasRates, screen: 'Team' },
  ] as const;
  const doneCount = steps.filter((step) => step.isDone).length;
  if (doneCount === steps.length) return null;

  return (
    <ListCard>
      <Row wrap justify="space-between" gap={8} style={{ paddingVertical: 14 }}>
        <Heading>{t.checklist}</Heading>
        <Pill label={t.progress(doneCount, steps.length)} />
      </Row>
      {steps.map(({ title, isDone, screen }) =>
        isDone ? (
          <ListRow
            key={title}
            icon={CircleCheck}
            color="muted"
            title={title}
            trailing={<Text variant="caption">{t.done}</Text>}
          />
        ) : (
          <ListRow key={title} icon={Circle} title={title} onPress={() => go.to(screen)} />
        ),
      )}
    </ListCard>
  );
}
