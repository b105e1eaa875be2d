import type { ComponentType, ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { createClient, createStore } from '../client';
import type { Device } from '../device/ports';
import { AppContext, draftsOn, useSignal } from '../runtime';
import { ThemeProvider, ToastProvider } from '../ui';
import { Fetching } from './fetching';
import { Root } from './root';

/** The client starts here and not on the first render, because a background task renders nothing. */
export function createApp(device: Device): ComponentType {
  const client = createClient(device);
  const services = { device, client };
  const isReady = createStore(false);
  void client.ready.finally(() => {
    const drafts = draftsOn(device);
    drafts.eraseExpired();
    client.session.subscribe(() => drafts.eraseAll());
    isReady.set(true);
  });

  return function App(): ReactNode {
    const token = useSignal(client.session)?.token;
    if (!useSignal(isReady)) return null;
    return (
      <AppContext value={services}>
        <ThemeProvider>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ToastProvider>
              {/* Keyed, so that no screen's state outlives the person it was for. */}
              <Fetching key={token}>
                <Root />
              </Fetching>
            </ToastProvider>
          </SafeAreaProvider>
        </ThemeProvider>
      </AppContext>
    );
  };
}
