import { SECOND } from '@attendance/domain/calendar';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStrings } from '#i18n';
import { Notice } from '#ui';
import { FILE_ICONS, type ReportFile } from './report-files';
import { fileStrings } from './strings';

/** Shows that a slow file is still coming. Its size is not known until its end, so time is counted. */
export function SharingProgress({ file }: { file: ReportFile }): ReactNode {
  const t = useStrings(fileStrings);
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setSeconds((count) => count + 1), SECOND);
    return () => clearInterval(timer);
  }, []);

  const title = t.preparing(t.names[file]);
  return (
    <View role="progressbar" aria-label={title}>
      <Notice
        tone="primary"
        icon={FILE_ICONS[file]}
        title={title}
        body={seconds > 1 ? t.soFar(seconds) : undefined}
      />
    </View>
  );
}
