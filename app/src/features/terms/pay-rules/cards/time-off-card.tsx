import { PART_MONTH_MODES } from '@attendance/domain/pay';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { Choice, TextField, Toggle } from '#ui';
import { SentenceCard } from '../sentences/sentence-row';
import { strings } from '../strings';
import { SettingRow, type PolicyEditor } from './setting-row';

export function TimeOffCard({ editor }: { editor: PolicyEditor }): ReactNode {
  const t = useStrings(strings);
  const { form } = editor;
  return (
    <SentenceCard title={t.timeOff} hint={t.timeOffHint}>
      <SettingRow editor={editor} setting={{ key: 'paidHolidays' }}>
        <Toggle label={t.paidHolidays} hint={t.paidHolidaysHint} {...form.field('paidHolidays')} />
      </SettingRow>
      <SettingRow editor={editor} setting={{ key: 'restDayMinutes' }}>
        <TextField
          label={t.restDay}
          hint={t.restDayHint}
          keyboardType="numbers-and-punctuation"
          {...form.field('restDayMinutes')}
        />
      </SettingRow>
      <SettingRow editor={editor} setting={{ key: 'partMonth' }}>
        <Choice
          label={t.partMonth}
          hint={t.partMonthHint}
          options={PART_MONTH_MODES.map((value) => ({ value, label: t.partMonthModes[value] }))}
          {...form.field('partMonth')}
        />
      </SettingRow>
    </SentenceCard>
  );
}
