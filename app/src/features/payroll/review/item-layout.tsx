import { createContext, useContext, type ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { Avatar, Column, ListRow, Pill, Row, Text, useIsWide } from '#ui';
import { strings, type ReviewOutcome } from './strings';

export interface ItemStory {
  kind: string;
  title: string;
  lines: string[];
  warning: string | null;
}

export const InPanelContext = createContext(false);

/** Who, what and the choices: side by side at a desk, and one under another on a phone. */
export function ItemLayout({
  person,
  story: { kind, title, lines, warning },
  children,
}: {
  person: ReactNode;
  story: ItemStory;
  children: ReactNode;
}): ReactNode {
  const isWide = useIsWide();
  const story = (
    <Column gap={2}>
      <Row wrap gap={8}>
        <Pill label={kind} tone="attention" />
        <Text variant="strong">{title}</Text>
      </Row>
      {lines.map((line) => (
        <Text key={line} color="muted">
          {line}
        </Text>
      ))}
      {warning ? (
        <Text variant="strong" color="attention">
          {warning}
        </Text>
      ) : null}
    </Column>
  );

  if (useContext(InPanelContext))
    return (
      <Column>
        {story}
        {children}
      </Column>
    );
  return isWide ? (
    <Row gap={24} style={{ paddingVertical: 10 }}>
      <Column style={{ width: '26%' }}>{person}</Column>
      <Column grow>{story}</Column>
      <Column grow>{children}</Column>
    </Row>
  ) : (
    <Column gap={0} style={{ paddingBottom: 16 }}>
      {person}
      <Column>
        {story}
        {children}
      </Column>
    </Column>
  );
}

interface ItemPersonProps {
  employee: string;
  subtitle?: string;
  outcome: ReviewOutcome | undefined;
  onPress: () => void;
}

export function ItemPerson({ employee, outcome, ...row }: ItemPersonProps): ReactNode {
  const t = useStrings(strings);
  const name = useFormat().person(employee);
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      trailing={
        outcome && (
          <Pill label={t.outcome[outcome]} tone={outcome === 'changed' ? 'attention' : undefined} />
        )
      }
      {...row}
    />
  );
}
