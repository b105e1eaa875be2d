import { MAX_PREMIUMS } from '@attendance/contract';
import type { Premium } from '@attendance/domain/pay';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { useMembership } from '#runtime';
import { Choice, Column, Text, TextField, TimeField, Toggle } from '#ui';
import { toTypedPremium } from '../policy-text';
import { SentenceCard } from '../sentences/sentence-row';
import { useSettingSentence } from '../sentences/use-setting-sentence';
import { strings } from '../strings';
import type { PolicyForm } from '../typed-policy';
import { AddEntry } from './add-entry';
import { SettingRow, SideBySide, type PolicyEditor } from './setting-row';
import { WeekdaysField } from './weekdays-field';

export function PremiumsCard({ editor }: { editor: PolicyEditor }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const sentenceOf = useSettingSentence();
  const { value: premiums, onChange, error } = editor.form.field('premiums');
  const usual: Premium[] = [
    { name: t.premiumNames.night, percent: '25', start: '22:00', end: '06:00' },
    { name: format.weekday(0), percent: '50', weekdays: [0] },
    { name: t.premiumNames.holiday, percent: '100', holiday: true },
    { name: t.premiumNames.evening, perHour: '2', start: '18:00', end: '22:00' },
  ];
  const offers = usual.map((premium, index) => ({
    title: sentenceOf({ ...editor.soFar, premiums: usual }, { key: 'premiums', index }),
    add(): void {
      onChange([...premiums, toTypedPremium(format, premium)]);
      editor.setOpen({ key: 'premiums', index: premiums.length });
    },
  }));

  return (
    <SentenceCard title={t.premiums} hint={t.premiumsHint}>
      {premiums.map((_, index) => (
        <SettingRow key={index} editor={editor} setting={{ key: 'premiums', index }}>
          <PremiumFields form={editor.form} at={`premiums.${index}`} />
        </SettingRow>
      ))}
      <AddEntry
        label={t.addPremium}
        error={error}
        offers={premiums.length < MAX_PREMIUMS ? offers : []}
      />
    </SentenceCard>
  );
}

function PremiumFields({ form, at }: { form: PolicyForm; at: `premiums.${number}` }): ReactNode {
  const t = useStrings(strings);
  const { currency } = useMembership().company;
  const [percent, perHour] = [form.field(`${at}.percent`), form.field(`${at}.perHour`)];
  const isPercent = percent.value !== null;
  const amount = isPercent ? percent : perHour;

  function chooseUnit(wantsPercent: boolean): void {
    if (wantsPercent === isPercent) return;
    percent.onChange(wantsPercent ? '' : null);
    perHour.onChange(wantsPercent ? null : '');
  }

  return (
    <>
      <TextField label={t.premiumName} {...form.field(`${at}.name`)} />
      <Choice
        label={t.premiumUnit}
        options={[
          { value: true, label: t.aPercentage },
          { value: false, label: t.anAmount },
        ]}
        value={isPercent}
        onChange={chooseUnit}
      />
      <TextField
        label={isPercent ? t.percent : t.perHour(currency)}
        inputMode="decimal"
        {...amount}
        value={amount.value ?? ''}
        onChange={(text) => amount.onChange(isPercent ? text.replace('%', '') : text)}
      />
      <Column gap={6}>
        <SideBySide>
          <TimeField label={t.windowStart} {...form.field(`${at}.start`)} />
          <TimeField label={t.windowEnd} {...form.field(`${at}.end`)} />
        </SideBySide>
        <Text variant="caption">{t.windowHint}</Text>
      </Column>
      <WeekdaysField {...form.field(`${at}.weekdays`)} />
      <Toggle label={t.onlyHolidays} {...form.field(`${at}.holiday`)} />
      <TextField
        label={t.group}
        hint={t.groupHint}
        autoCapitalize="none"
        {...form.field(`${at}.group`)}
      />
    </>
  );
}
