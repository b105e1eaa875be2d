import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { commonStrings, useStrings } from '#i18n';
import { useAction, useClient, useDevice } from '#runtime';
import { ListRow, Text } from '#ui';
import { strings } from './strings';

export function DownloadRow(): ReactNode {
  const t = { ...useStrings(commonStrings), ...useStrings(strings) };
  const { api } = useClient();
  const { files } = useDevice();
  const download = useAction(async () => files.share(await api.call('downloadMyData')));
  return (
    <ListRow
      icon={Download}
      title={t.download}
      trailing={download.busy && <Text variant="caption">{t.loading}</Text>}
      onPress={download.run}
    />
  );
}
