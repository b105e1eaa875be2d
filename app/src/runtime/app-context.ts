import { createContext, useContext, useState, useSyncExternalStore } from 'react';
import type { Client, Writer } from '../client';
import type { Device, Signal } from '../device/ports';

interface AppServices {
  device: Device;
  client: Client;
}

export const AppContext = createContext<AppServices | null>(null);

function useAppServices(): AppServices {
  const services = useContext(AppContext);
  if (!services) throw new Error('Screens must be rendered inside the app that createApp returns');
  return services;
}

export function useDevice(): Device {
  return useAppServices().device;
}

export function useClient(): Client {
  return useAppServices().client;
}

export function useSignal<Value>(signal: Signal<Value>): Value {
  return useSyncExternalStore(signal.subscribe, signal.get);
}

export function useWrite(): Writer {
  return useState(useClient().api.writer)[0];
}
