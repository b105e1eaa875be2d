import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Column, EmptyState } from '#ui';
import { useIsOnItsSide } from './use-is-on-its-side';

interface KioskQuestionProps extends ComponentProps<typeof EmptyState> {
  heading: ReactNode;
  /** The answers. */
  children: ReactNode;
}

export function KioskQuestion({ heading, children, ...question }: KioskQuestionProps): ReactNode {
  const isOnItsSide = useIsOnItsSide();
  return (
    <>
      {heading}
      <Column grow style={isOnItsSide && styles.sideBySide}>
        <ScrollView style={styles.fill} contentContainerStyle={styles.question}>
          <EmptyState {...question} />
        </ScrollView>
        <Column grow={isOnItsSide} justify="center">
          {children}
        </Column>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  fill: { flex: 1 },
  question: { flexGrow: 1, justifyContent: 'center' },
});
