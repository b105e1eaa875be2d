import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useParams } from '#runtime';
import { ListCard, ListRow, Screen, Text } from '#ui';
import { PatternForm, type PatternDraft } from './pattern-form';
import { patternStrings } from './strings';
import { TEMPLATES } from './templates';
import { WithPattern } from './with-pattern';

export default function PatternScreen(): ReactNode {
  const t = useStrings(patternStrings);
  const [{ patternId, from }] = useParams<'CorrectPattern'>();
  const [draft, setDraft] = useState<PatternDraft>();

  if (patternId)
    return (
      <WithPattern id={patternId} title={t.edit}>
        {(pattern) => (
          <PatternForm
            key={`${patternId} ${from}`}
            pattern={pattern}
            correcting={pattern.history.find((entry) => entry.from === from)}
          />
        )}
      </WithPattern>
    );
  if (draft) return <PatternForm pattern={draft} />;
  return (
    <Screen title={t.add}>
      <Text color="muted">{t.startFrom}</Text>
      <ListCard>
        {TEMPLATES.map(({ key, days }) => {
          const { name, hint } = t.templates[key];
          return (
            <ListRow
              key={key}
              icon={Repeat}
              title={name}
              subtitle={hint}
              onPress={() => setDraft({ name, days: [...days] })}
            />
          );
        })}
      </ListCard>
    </Screen>
  );
}
