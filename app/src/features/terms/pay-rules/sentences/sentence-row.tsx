import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { Card, Column, Divider, Heading, Icon, ListRow, Text, Touchable } from '#ui';

interface SentenceRowProps {
  sentence: string;
  warning?: string | false;
  isOpen: boolean;
  onToggle: () => void;
  children: ReactNode;
}

/** A sentence that unfolds. */
export function SentenceRow({
  sentence,
  warning,
  isOpen,
  onToggle,
  children,
}: SentenceRowProps): ReactNode {
  return (
    <Column gap={0}>
      <Divider />
      <Touchable aria-expanded={isOpen} onPress={onToggle}>
        <ListRow
          title={sentence}
          trailing={<Icon glyph={isOpen ? ChevronUp : ChevronDown} color="muted" size={18} />}
        />
      </Touchable>
      {warning ? (
        <Text variant="caption" color="attention" style={SPACED}>
          {warning}
        </Text>
      ) : null}
      {isOpen && <Column style={SPACED}>{children}</Column>}
    </Column>
  );
}

const SPACED = { marginBottom: 12 };

/** Sentences under a heading. */
export function SentenceCard({
  title,
  hint,
  children,
}: {
  title: string;
  hint: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Card gap={0} style={{ paddingBottom: 4 }}>
      <Heading>{title}</Heading>
      <Text variant="caption" style={SPACED}>
        {hint}
      </Text>
      {children}
    </Card>
  );
}
