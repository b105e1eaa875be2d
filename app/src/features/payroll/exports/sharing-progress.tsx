import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStrings } from '#i18n';
import { Notice } from '#ui';
import { FILE_ICONS, type ReportFile } from './report-files';
import { fileStrings } from './strings';

/** Names the file that is coming. For a slow one, `LongWork` says how far it has got. */
export function SharingProgress({ file }: { file: ReportFile }): ReactNode {
  const t = useStrings(fileStrings);
  const title = t.preparing(t.names[file]);
  return (
    <View role="progressbar" aria-label={title}>
      <Notice tone="primary" icon={FILE_ICONS[file]} title={title} />
    </View>
  );
}
