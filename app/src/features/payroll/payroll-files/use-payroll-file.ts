import type { PayrollPreview, PayrollSettings, Period } from '@attendance/contract';
import { PAYROLL_LAYOUTS, type PayrollLayout } from '@attendance/domain/payroll';
import { useParams, useQuery, type Query } from '#runtime';
import { usePeriod, type ShownPeriod } from '../periods';

export interface ShownFile {
  period: ShownPeriod;
  layout: PayrollLayout;
  showLayout: (layout: PayrollLayout) => void;
  asked: Period & { layout: PayrollLayout };
  settings: Query<PayrollSettings>;
  preview: Query<PayrollPreview>;
}

/** The layout is that of the link, or else the one last used, or else the preset's. */
export function usePayrollFile(): ShownFile {
  const [params, setParams] = useParams<'PayrollFile'>();
  const period = usePeriod(params, setParams);
  const settings = useQuery('getPayrollSettings');
  const layout =
    PAYROLL_LAYOUTS.find((known) => known === params.layout) ??
    settings.data?.layout ??
    settings.data?.proposedLayout ??
    'summary';
  const asked = { ...period.query, layout };
  return {
    period,
    layout,
    showLayout: (chosen) => setParams({ layout: chosen }),
    asked,
    settings,
    preview: useQuery('previewPayrollFile', { query: asked }, { enabled: Boolean(settings.data) }),
  };
}
