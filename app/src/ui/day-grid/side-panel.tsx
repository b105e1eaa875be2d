import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { commonStrings, useStrings } from '../../i18n';
import { IconButton } from '../button';
import { Card, Column, Row } from '../layout';
import { Sheet } from '../sheet';
import { Heading, Text } from '../text';
import { GUTTER, useIsWide } from '../theme';

interface SidePanelProps {
  title: string;
  subtitle: string;
  /** Left out for what a desk shows while no cell is open. */
  onClose?: () => void;
  /** Buttons that stay in view. */
  footer?: ReactNode;
  children: ReactNode;
}

/** What a cell opens: beside the grid at a desk, which stays in use, and as a sheet on a phone. */
export function SidePanel({ subtitle, children, ...panel }: SidePanelProps): ReactNode {
  const { title, onClose, footer } = panel;
  const t = useStrings(commonStrings);
  // A sheet would lie over any screen that it leads to.
  const isInView = useIsFocused();

  if (!useIsWide())
    return (
      isInView &&
      onClose && (
        <Sheet {...panel} onClose={onClose}>
          <Text color="muted">{subtitle}</Text>
          {children}
        </Sheet>
      )
    );

  return (
    <Card role="region" aria-label={title} gap={0} style={styles.panel}>
      <Row gap={0} align="flex-start" style={styles.header}>
        <Column gap={0} grow aria-live="polite" style={styles.titles}>
          <Heading>{title}</Heading>
          <Text color="muted">{subtitle}</Text>
        </Column>
        {onClose && <IconButton label={t.close} icon={X} color="muted" onPress={onClose} />}
      </Row>
      <ScrollView tabIndex={0} contentContainerStyle={styles.body}>
        {children}
      </ScrollView>
      {footer && (
        <Column gap={8} style={styles.footer}>
          {footer}
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { width: 300, padding: 0 },
  header: { paddingLeft: GUTTER, paddingTop: 4 },
  titles: { paddingTop: 12 },
  body: { gap: 12, padding: GUTTER, paddingTop: 12 },
  footer: { padding: GUTTER, paddingTop: 8 },
});
