import { rangeOf, type Period } from '@attendance/contract';
import { useState } from 'react';
import { useFormat } from '#i18n';
import { useAction, useClient, useDevice } from '#runtime';
import type { ReportFile } from './report-files';
import { useMayShare } from './use-may-share';

export interface Sharing {
  share: (file: ReportFile) => Promise<void>;
  underWay: ReportFile | null;
}

export function useSharing(period: Period & { teamId?: string }): Sharing {
  const { language } = useFormat();
  const { api } = useClient();
  const { files } = useDevice();
  const mayShare = useMayShare();
  const [underWay, setUnderWay] = useState<ReportFile | null>(null);

  async function deliver(name: ReportFile): Promise<void> {
    const pricesOrdinaryHours = name === 'getPayrollCsv';
    if (!(await mayShare({ ...rangeOf(period), teamId: period.teamId, pricesOrdinaryHours })))
      return;
    const file = await api.call(name, { query: { ...period, language } });
    setUnderWay(null);
    if (name === 'printTimesheets') await files.print(new TextDecoder().decode(file.bytes));
    else await files.share(file);
  }

  const { run } = useAction((name: ReportFile) => {
    setUnderWay(name);
    return deliver(name).finally(() => setUnderWay(null));
  });

  return { share: run, underWay };
}
