import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { commonStrings, useStrings } from '../i18n';
import { EmptyState, Screen } from '../ui';
import { strings } from './strings';

/** Keeps one screen's fault from taking down the rest, above all the way to clock in. */
export function ScreenBoundary({ children }: { children: ReactNode }): ReactNode {
  return <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>;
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
