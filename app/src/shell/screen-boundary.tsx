import { useIsFocused } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { Platform, View } from 'react-native';
import { commonStrings, useStrings } from '../i18n';
import { EmptyState, Screen } from '../ui';
import { strings } from './strings';

/** Keeps one screen's fault from taking down the rest, above all the way to clock in. */
export function ScreenBoundary({ children }: { children: ReactNode }): ReactNode {
  return <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>;
}

/** Unlike `display`, this keeps a tab's layout, so coming back to it measures nothing again. */
const HIDDEN = Platform.select<object>({
  web: { contentVisibility: 'hidden' },
  default: { display: 'none' },
});

/** A browser keeps the other tabs on the page, where the keyboard would still reach them. */
export function TabBoundary({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={[{ flex: 1 }, !useIsFocused() && HIDDEN]}>
      <ScreenBoundary>{children}</ScreenBoundary>
    </View>
  );
}

function Crashed({ resetErrorBoundary }: FallbackProps): ReactNode {
  const t = useStrings(strings);
  const { tryAgain, couldNotLoad } = useStrings(commonStrings);
  return (
    <Screen title={couldNotLoad}>
      <EmptyState
        icon={CircleAlert}
        tone="error"
        title={t.crashTitle}
        body={t.crashBody}
        action={{ label: tryAgain, onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}
