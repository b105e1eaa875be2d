import type { Me } from '@attendance/contract';
import { MINUTE } from '@attendance/domain/calendar';
import { useMemo, type ReactNode } from 'react';
import { KeyboardAvoidingView, StatusBar, useColorScheme, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { membershipKeyOf } from '../client';
import { createFormat, FormatContext, type Format } from '../i18n';
import {
  LongWork,
  MeContext,
  Pending,
  useClient,
  useDevice,
  useQuery,
  useSignal,
  type Audience,
} from '../runtime';
import { ConfirmProvider, GUTTER, useColors } from '../ui';
import { ConnectionBanner } from './connection-banner';
import { Navigation } from './navigation';

export function Root(): ReactNode {
  const credential = useSignal(useClient().session);
  // For a member this reads Today too, so the zone watch follows a shift that starts or ends elsewhere.
  const meQuery = useQuery('getMe', undefined, {
    enabled: credential?.kind === 'user',
    everyMs: 5 * MINUTE,
  });
  const me = meQuery.data ?? null;
  const format = useFormatFor(me);
  const { background } = useColors();
  const { top, left, right } = useSafeAreaInsets();
  const barStyle = useColorScheme() === 'dark' ? 'light-content' : 'dark-content';

  const audience: Audience | null =
    credential?.kind === 'user'
      ? me && (me.membership?.role ?? 'newcomer')
      : (credential?.kind ?? 'visitor');

  return (
    <MeContext value={me}>
      <FormatContext value={format}>
        <ConfirmProvider>
          <StatusBar barStyle={barStyle} />
          <KeyboardAvoidingView
            behavior="padding"
            style={{
              flex: 1,
              backgroundColor: background,
              paddingTop: top,
              paddingLeft: left,
              paddingRight: right,
            }}
          >
            {audience !== 'display' && <ConnectionBanner canPunch={Boolean(me?.membership)} />}
            <LongWork style={{ margin: 8 }} />
            {audience ? (
              <Navigation key={me ? membershipKeyOf(me) : audience} audience={audience} />
            ) : (
              <View style={{ padding: GUTTER }}>
                <Pending query={meQuery} />
              </View>
            )}
          </KeyboardAvoidingView>
        </ConfirmProvider>
      </FormatContext>
    </MeContext>
  );
}

function useFormatFor(me: Me | null): Format {
  const device = useDevice();
  const language = useSignal(useClient().language);
  const company = me?.company ?? null;
  return useMemo(
    () => createFormat(language, device.locale().languageTags, company),
    [language, device, company],
  );
}
