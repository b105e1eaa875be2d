import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Coins from 'lucide-react-native/icons/coins';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useGo, useMembership, useQuery } from '#runtime';
import { Heading, ListCard, ListRow, Pill, Row, Text } from '#ui';
import { usePolicy } from '../../terms/dated-terms';
import { usePolicyTitle } from '../../terms/pay-rules';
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
      <PresetStep />
    </ListCard>
  );
}

/** It is not counted, since the standard rules need no choosing. */
function PresetStep(): ReactNode {
  const t = useStrings(strings);
  const go = useGo();
  const policy = usePolicy();
  const titleOf = usePolicyTitle();
  return (
    <ListRow
      icon={Coins}
      title={t.choosePreset}
      subtitle={policy && t.rulesNow(titleOf(policy))}
      onPress={() => go.to('PayPresets')}
    />
  );
}
