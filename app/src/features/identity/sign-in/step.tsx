import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { Card, Column, Heading, Icon, RADIUS, Screen, Text, useColors, useIsWide } from '#ui';
import { strings } from './strings';

export interface StepProps {
  email: string;
  onSubmit: (value: string) => Promise<void>;
}

interface StepLayoutProps {
  notice?: ReactNode;
  heading: string;
  body: string;
  /** Other ways to go, under the form. */
  links: ReactNode;
  children: ReactNode;
}

export function Step({ notice, heading, body, links, children }: StepLayoutProps): ReactNode {
  const t = useStrings(strings);
  const { primary } = useColors();
  return (
    <Screen title={t.title} eyebrow="Employee Shift Attendance" width="narrow">
      {notice}
      <Column
        align="flex-start"
        gap={8}
        style={{ paddingTop: useIsWide() ? 56 : 12, paddingBottom: 8 }}
      >
        <Column
          style={{
            padding: 14,
            marginBottom: 8,
            borderRadius: RADIUS.card,
            backgroundColor: primary,
          }}
        >
          <Icon glyph={Clock} color="onPrimary" size={32} />
        </Column>
        <Heading variant="figure">{heading}</Heading>
        <Text color="muted">{body}</Text>
      </Column>
      <Card gap={16}>{children}</Card>
      <Column gap={0}>{links}</Column>
    </Screen>
  );
}
