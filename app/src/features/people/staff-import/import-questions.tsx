import { SOMEONE_ELSE, type ImportQuestion } from '@attendance/contract';
import { useState, type ReactNode } from 'react';
import { describeFailure, useFormat, useStrings } from '#i18n';
import { Button, CheckRow, Column, Heading, ListCard, ListRow, Row, Text, useToast } from '#ui';
import { choiceStrings } from './choice-strings';
import type { Revise } from './use-staff-file';

const SHOWN_AT_ONCE = 20;

const joined = (...parts: (string | null | false)[]): string => parts.filter(Boolean).join(' · ');

interface ImportQuestionsProps {
  questions: ImportQuestion[];
  revise: Revise;
}

/** Asks of each row with a near match whether it is about that member. */
export function ImportQuestions({ questions, revise }: ImportQuestionsProps): ReactNode {
  const t = useStrings(choiceStrings);
  const { language } = useFormat();
  const toast = useToast();
  const [shown, setShown] = useState(SHOWN_AT_ONCE);
  // Not an action, which would ignore an answer given while the last one is on its way.
  const choose: Revise = (change) =>
    revise(change).catch((error: unknown) => toast(describeFailure(language, error), 'error'));
  const answer = (row: number, given: string): void =>
    void choose(({ answers }) => ({ answers: { ...answers, [row]: given } }));

  return (
    <>
      <Column gap={4}>
        <Heading>{t.questions}</Heading>
        <Text color="muted">{t.questionsHint(questions.length)}</Text>
      </Column>
      {questions.slice(0, shown).map((question) => (
        <Column key={question.row} role="radiogroup" aria-label={question.displayName}>
          <ListCard>
            <ListRow
              title={question.displayName}
              subtitle={joined(
                t.row(String(question.row)),
                question.payrollId && t.withId(question.payrollId),
                question.email,
              )}
            />
            {question.nearMatches.map(({ id, displayName, payrollId, email, status }) => (
              <CheckRow
                key={id}
                role="radio"
                label={t.sameAs(displayName)}
                hint={
                  joined(
                    payrollId && t.withId(payrollId),
                    email,
                    status === 'removed' && t.removed,
                  ) || undefined
                }
                value={question.answer === id}
                onChange={() => answer(question.row, id)}
              />
            ))}
            <CheckRow
              role="radio"
              label={t.someoneElse}
              value={question.answer === SOMEONE_ELSE}
              onChange={() => answer(question.row, SOMEONE_ELSE)}
            />
          </ListCard>
        </Column>
      ))}
      {questions.length > shown && (
        <Button
          label={t.more(questions.length - shown)}
          look="soft"
          onPress={() => setShown(shown + SHOWN_AT_ONCE)}
        />
      )}
      {questions.length > 2 && (
        <Row wrap gap={8}>
          {(['same', SOMEONE_ELSE] as const).map((answerAll) => (
            <Button
              key={answerAll}
              label={t.answerAll[answerAll]}
              look="soft"
              compact
              onPress={() => choose(() => ({ answerAll }))}
            />
          ))}
        </Row>
      )}
    </>
  );
}
