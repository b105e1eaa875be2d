import type { Period } from '@attendance/contract';
import { useState } from 'react';
import { useFormat, useStrings } from '#i18n';
import { useAction, useClient, useDevice } from '#runtime';
import { useConfirm } from '#ui';
import type { ReportFile } from './report-files';
import { fileStrings } from './strings';

export interface Sharing {
  share: (file: ReportFile) => Promise<void>;
  underWay: ReportFile | null;
}

export function useSharing(period: Period): Sharing {
  const t = useStrings(fileStrings);
  const { language } = useFormat();
  const { api } = useClient();
  const { files } = useDevice();
  const confirm = useConfirm();
  const [underWay, setUnderWay] = useState<ReportFile | null>(null);

  const { run } = useAction(async (name: ReportFile) => {
    function withProgress<Result>(work: Promise<Result>): Promise<Result> {
      setUnderWay(name);
      return work.finally(() => setUnderWay(null));
    }

    // Asked afresh, since a shift may have been flagged after the screen was drawn.
    const { shiftsToReview } = await withProgress(api.refresh('getReport', { query: period }));
    const question = {
      title: t.unreviewedTitle(shiftsToReview),
      body: t.unreviewedBody,
      action: t.shareAnyway,
    };
    if (shiftsToReview > 0 && !(await confirm(question))) return;

    const file = await withProgress(api.call(name, { query: { ...period, language } }));
    if (name === 'printTimesheets') await files.print(new TextDecoder().decode(file.bytes));
    else await files.share(file);
  });

  return { share: run, underWay };
}
