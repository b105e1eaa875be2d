import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonStrings, useStrings } from '../i18n';
import { IconButton } from './button';
import { isJustAfterPress } from './double-tap';
import { Column, Row } from './layout';
import { useOpenSheet } from './open-sheets';
import { OverlaySlot } from './over-sheets';
import { Heading } from './text';
import { GUTTER, useColors, useIsWide } from './theme';

const CORNER = 24;

interface SheetProps {
  title: string;
  onClose: () => void;
  /** A list scrolls by itself, and a long one keeps the sheet's height while it is searched. */
  holds?: 'content' | 'list' | 'long-list';
  /** On a desk it opens at the side, and leaves a table's rows in sight. */
  beside?: boolean;
  /** Buttons that stay in view. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Open for as long as it is rendered: from the bottom on a phone, in the middle on a desk. */
export function Sheet({
  title,
  onClose,
  holds = 'content',
  beside,
  footer,
  children,
}: SheetProps): ReactNode {
  const t = useStrings(commonStrings);
  const colors = useColors();
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const isBeside = isWide && beside;
  useOpenSheet(onClose);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.stage,
          { justifyContent: isWide ? 'center' : 'flex-end', paddingTop: insets.top },
          isBeside && styles.side,
        ]}
      >
        <View
          style={[
            StyleSheet.absoluteFill,
            { backgroundColor: colors.scrim },
            isBeside && styles.faint,
          ]}
          onStartShouldSetResponder={() => !isJustAfterPress()}
          onResponderRelease={onClose}
        />
        <View
          style={[
            styles.sheet,
            isWide && styles.floating,
            isBeside && styles.panel,
            holds === 'long-list' && styles.tall,
            {
              backgroundColor: colors.card,
              borderColor: colors.outline,
              paddingBottom: insets.bottom,
            },
          ]}
        >
          <Row style={styles.header}>
            <Heading variant="figure" style={styles.title}>
              {title}
            </Heading>
            <IconButton label={t.close} icon={X} color="muted" onPress={onClose} />
          </Row>
          {holds === 'content' ? (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.body}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.body, styles.list]}>{children}</View>
          )}
          {footer && (
            <Column gap={8} style={styles.footer}>
              {footer}
            </Column>
          )}
        </View>
      </KeyboardAvoidingView>
      <OverlaySlot />
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center' },
  sheet: {
    width: '100%',
    maxWidth: 520,
    maxHeight: '92%',
    borderTopLeftRadius: CORNER,
    borderTopRightRadius: CORNER,
  },
  floating: { borderRadius: CORNER },
  side: { alignItems: 'flex-end', paddingRight: GUTTER },
  faint: { opacity: 0.4 },
  panel: { maxWidth: 400, borderWidth: 1 },
  tall: { height: 720 },
  header: { paddingLeft: GUTTER, paddingRight: 6, paddingTop: 10, paddingBottom: 2 },
  title: { flex: 1 },
  body: { gap: 14, padding: GUTTER, paddingTop: 4 },
  list: { flexShrink: 1 },
  footer: { padding: GUTTER, paddingTop: 4 },
});
