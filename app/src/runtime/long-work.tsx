import { isLong, routes, type Route } from '@attendance/contract';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { translated, useFormat, useStrings } from '../i18n';
import { Notice } from '../ui';
import { useClient, useSignal } from './app-context';

const strings = translated({
  en: {
    waiting: 'Waiting for its turn…',
    busy: 'The server is busy with other large jobs.',
    running: 'Still working…',
    records: (count: string) => `${count} records so far.`,
    keepOpen: 'Keep the app open.',
  },
  tr: {
    waiting: 'Sıra bekleniyor…',
    busy: 'Sunucu başka büyük işlerle meşgul.',
    running: 'İşlem sürüyor…',
    records: (count: string) => `Şu ana kadar ${count} kayıt işlendi.`,
    keepOpen: 'Uygulamayı açık tutun.',
  },
});

/**
 * Screens fetch their reports by themselves, even out of view, and show their own skeletons. The
 * check of what is unsettled is the first half of a lock or a file, and takes as long.
 */
const isAskedFor = (route: Route): boolean =>
  route === routes.getUnsettled ||
  (isLong(route) && (route.method !== 'GET' || Boolean(route.download)));

/** How a lock, import or file is going that the server could not finish at once. Nothing, while there is none. */
export function LongWork({ style }: { style?: ViewStyle }): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const tasks = useSignal(useClient().tasks).filter(({ route }) => isAskedFor(route));
  if (tasks.length === 0) return null;

  const isRunning = tasks.some(({ state }) => state === 'running');
  const records = tasks.reduce((sum, task) => sum + task.records, 0);
  const title = isRunning ? t.running : t.waiting;
  const body = [
    isRunning ? t.records(format.decimal(records)) : t.busy,
    ...(tasks.some(({ route }) => route.download) ? [t.keepOpen] : []),
  ];
  return (
    <View role="progressbar" aria-label={title} style={style}>
      <Notice tone="primary" icon={Hourglass} title={title} body={body.join(' ')} />
    </View>
  );
}
