import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { ReactNode } from 'react';
import { canLocate } from '#client';
import { commonStrings, useStrings } from '#i18n';
import { useClient, useSignal } from '#runtime';
import { useLocationHelp } from '../../clock/consent';
import { NoteCard } from './note-card';
import { strings } from './strings';

/** On shift, whether leaving will end it. Off shift, what stands in the way of a start by location. */
export function WatchCard({ hasZones }: { hasZones: boolean }): ReactNode {
  const t = useStrings(strings);
  const { tryAgain } = useStrings(commonStrings);
  const { watch } = useClient();
  const state = useSignal(watch.state);
  const access = useSignal(watch.access);
  const help = useLocationHelp();
  const on = { icon: ShieldCheck, color: 'primary', title: t.watchOn } as const;
  const off = { icon: ShieldOff, color: 'attention', title: t.watchOff } as const;

  switch (state) {
    case 'off_shift':
      if (!hasZones || !help || canLocate(access)) return null;
      return <NoteCard icon={MapPinOff} color="attention" {...help} actions={[help.action]} />;
    case 'background':
      return <NoteCard {...on} body={t.watchOnBody} />;
    case 'foreground':
      if (!help) return <NoteCard {...on} body={t.watchOnPage} />;
      return <NoteCard {...off} title={t.watchInApp} body={help.body} actions={[help.action]} />;
    case 'no_permission':
      return (
        help && <NoteCard {...off} body={`${help.title}. ${help.body}`} actions={[help.action]} />
      );
    case 'no_consent':
      return <NoteCard {...off} body={t.whyOff[state]} actions={[help?.action]} />;
    case 'no_zone':
      return <NoteCard {...off} body={t.whyOff[state]} />;
    case 'failed':
      return (
        <NoteCard
          {...off}
          body={t.whyOff[state]}
          actions={[{ label: tryAgain, onPress: watch.reconcile }]}
        />
      );
  }
}
