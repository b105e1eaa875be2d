import { MAX_BREAK_RULES } from '@attendance/contract';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { Text, TextField, Toggle } from '#ui';
import { hoursToEdit } from '../policy-text';
import { SentenceCard } from '../sentences/sentence-row';
import { strings } from '../strings';
import { AddEntry } from './add-entry';
import { SettingRow, SideBySide, type PolicyEditor } from './setting-row';

const HOURS = { keyboardType: 'numbers-and-punctuation' } as const;

export function BreaksCard({ editor }: { editor: PolicyEditor }): ReactNode {
  const t = useStrings(strings);
  const {
    form,
    soFar: { minimumBreaks, meals },
  } = editor;

  function addMinimumBreak(): void {
    const { afterMinutes = 180, minutes = 15 } = minimumBreaks.at(-1) ?? {};
    const next = { afterMinutes: hoursToEdit(afterMinutes + 180), minutes: String(minutes + 15) };
    form.field('minimumBreaks').onChange([...form.values.minimumBreaks, next]);
    editor.setOpen({ key: 'minimumBreaks', index: minimumBreaks.length });
  }
  function addMeal(): void {
    const hours = hoursToEdit((meals.at(-1)?.overMinutes ?? 0) + 300);
    form.field('meals').onChange([...form.values.meals, { overMinutes: hours, byMinutes: hours }]);
    editor.setOpen({ key: 'meals', index: meals.length });
  }

  return (
    <SentenceCard title={t.breaks} hint={t.breaksHint}>
      <SettingRow editor={editor} setting={{ key: 'deductScheduledBreaks' }}>
        <Toggle
          label={t.deductBreaks}
          hint={t.deductBreaksHint}
          {...form.field('deductScheduledBreaks')}
        />
      </SettingRow>
      <SettingRow editor={editor} setting={{ key: 'paidBreakMinutes' }}>
        <TextField
          label={t.paidBreak}
          hint={t.paidBreakHint}
          inputMode="numeric"
          {...form.field('paidBreakMinutes')}
        />
      </SettingRow>
      {minimumBreaks.map((_, index) => (
        <SettingRow key={index} editor={editor} setting={{ key: 'minimumBreaks', index }}>
          <SideBySide>
            <TextField
              label={t.afterHours}
              {...HOURS}
              {...form.field(`minimumBreaks.${index}.afterMinutes`)}
            />
            <TextField
              label={t.breakMinutes}
              inputMode="numeric"
              {...form.field(`minimumBreaks.${index}.minutes`)}
            />
          </SideBySide>
        </SettingRow>
      ))}
      {meals.map((_, index) => (
        <SettingRow key={index} editor={editor} setting={{ key: 'meals', index }}>
          <SideBySide>
            <TextField
              label={t.mealOver}
              {...HOURS}
              {...form.field(`meals.${index}.overMinutes`)}
            />
            <TextField label={t.mealBy} {...HOURS} {...form.field(`meals.${index}.byMinutes`)} />
          </SideBySide>
          <Text variant="caption">{t.mealHint}</Text>
        </SettingRow>
      ))}
      <AddEntry
        label={t.addBreakRule}
        error={form.field('meals').error}
        offers={[
          ...(minimumBreaks.length < MAX_BREAK_RULES
            ? [{ title: t.aMinimumBreak, add: addMinimumBreak }]
            : []),
          ...(meals.length < MAX_BREAK_RULES ? [{ title: t.aMeal, add: addMeal }] : []),
        ]}
      />
    </SentenceCard>
  );
}
