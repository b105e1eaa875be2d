import CircleCheck from 'lucide-react-native/icons/circle-check';
import { createContext, useCallback, useContext, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Notice } from './notice';
import { GUTTER, RADIUS, type Tone } from './theme';

type ShowToast = (text: string, tone?: Tone, body?: string) => void;

const SHOWN_MS = { least: 2500, perCharacter: 55 };

const ToastContext = createContext<ShowToast>(() => undefined);

export function useToast(): ShowToast {
  return useContext(ToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const { top } = useSafeAreaInsets();
  const [toast, setToast] = useState<{ text: string; tone: Tone; body?: string } | null>(null);
  const show = useCallback<ShowToast>(
    (text, tone = 'primary', body) => setToast({ text, tone, body }),
    [],
  );

  useEffect(() => {
    if (!toast) return undefined;
    const words = toast.body ? `${toast.text}. ${toast.body}` : toast.text;
    AccessibilityInfo.announceForAccessibility(words);
    const timer = setTimeout(
      () => setToast(null),
      SHOWN_MS.least + SHOWN_MS.perCharacter * words.length,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={show}>
      {children}
      <View role="status" style={[styles.shelf, { top: top + 8 }]}>
        {toast && (
          <View style={styles.toast}>
            <Notice
              title={toast.text}
              body={toast.body}
              tone={toast.tone}
              icon={toast.tone === 'primary' ? CircleCheck : undefined}
            />
          </View>
        )}
      </View>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  shelf: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    width: '100%',
    maxWidth: 440,
    borderRadius: RADIUS.card,
    boxShadow: '0 6px 24px rgba(0, 0, 0, 0.22)',
  },
});
