import { needsPunchedBreaks } from '@attendance/domain/pay';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Coffee from 'lucide-react-native/icons/coffee';
import Coins from 'lucide-react-native/icons/coins';
import MapPin from 'lucide-react-native/icons/map-pin';
import QrCode from 'lucide-react-native/icons/qr-code';
import Repeat from 'lucide-react-native/icons/repeat';
import Sun from 'lucide-react-native/icons/sun';
import Tablet from 'lucide-react-native/icons/tablet';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useAction, useGo, useMembership, useQuery, useWrite } from '#runtime';
import { Button, Heading, ListCard, ListRow, Screen, Toggle } from '#ui';
import { LayoutProposal, PayrollFileRow } from '../../payroll/payroll-files';
import { LimitsRow } from '../../scheduling/limits';
import { usePolicy } from '../../terms/dated-terms';
import { LeaveTypesRow } from '../../terms/leave-types';
import { PresetOffer } from '../../terms/pay-rules';
import { PayPeriodsRow } from '../../payroll/periods';
import { SetupChecklist } from './setup-checklist';
import { strings } from './strings';

export default function SetupScreen(): ReactNode {
  const t = useStrings(strings);
  const go = useGo();
  const write = useWrite();
  const { company } = useMembership();
  const { data: setup } = useQuery('getSetup');
  const policy = usePolicy();
  const needsBreaks = policy !== undefined && needsPunchedBreaks(policy);
  const allowBreaks = useAction((allow: boolean) =>
    write('updateCompany', { body: { allowBreaks: allow }, revision: company.revision }),
  );

  return (
    <Screen
      title={t.title}
      actions={
        <Button
          label={t.showQr}
          icon={QrCode}
          look="soft"
          compact
          onPress={() => go.to('ShowQr')}
        />
      }
    >
      <SetupChecklist />

      <Heading>{t.clockingIn}</Heading>
      <ListCard>
        <ListRow
          icon={MapPin}
          title={t.zones}
          subtitle={setup && t.zoneCount(setup.zones)}
          onPress={() => go.to('Zones')}
        />
        <ListRow
          icon={QrCode}
          title={t.qr}
          subtitle={t.qrModes[company.qrMode]}
          onPress={() => go.to('QrSettings')}
        />
        <ListRow
          icon={Tablet}
          title={t.displays}
          subtitle={t.displaysHint}
          onPress={() => go.to('Displays')}
        />
        <Toggle
          icon={Coffee}
          label={t.breaks}
          hint={needsBreaks ? t.breaksNeeded : t.breaksHint}
          value={company.allowBreaks || needsBreaks}
          disabled={needsBreaks}
          onChange={allowBreaks.run}
        />
      </ListCard>

      <Heading>{t.hours}</Heading>
      <ListCard>
        <ListRow
          icon={Clock}
          title={t.workingHours}
          subtitle={setup?.hasSchedule === false ? t.noSchedule : t.workingHoursHint}
          onPress={() => go.to('WorkingHours')}
        />
        <ListRow
          icon={CalendarDays}
          title={t.rota}
          subtitle={t.rotaHint}
          onPress={() => go.to('Rota')}
        />
        <ListRow
          icon={Repeat}
          title={t.patterns}
          subtitle={t.patternsHint}
          onPress={() => go.to('Patterns')}
        />
        <LimitsRow />
      </ListCard>

      <Heading>{t.pay}</Heading>
      <PresetOffer />
      <LayoutProposal />
      <ListCard>
        <ListRow
          icon={Coins}
          title={t.payRules}
          subtitle={t.payRulesHint}
          onPress={() => go.to('PayRules')}
        />
        <ListRow
          icon={Sun}
          title={t.holidays}
          subtitle={t.holidaysHint}
          onPress={() => go.to('Holidays')}
        />
        <PayPeriodsRow />
        <LeaveTypesRow />
        <ListRow
          icon={BriefcaseBusiness}
          title={t.jobs}
          subtitle={t.jobsHint}
          onPress={() => go.to('Jobs')}
        />
        <PayrollFileRow />
      </ListCard>
      <Heading>{t.people}</Heading>
      <ListCard>
        <ListRow
          icon={Users}
          title={t.teams}
          subtitle={t.teamsHint}
          onPress={() => go.to('Teams')}
        />
      </ListCard>
    </Screen>
  );
}
