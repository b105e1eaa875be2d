import Printer from 'lucide-react-native/icons/printer';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { useAction, useClient, useDevice, useMembership, useWrite } from '#runtime';
import { ListCard, ListRow, useConfirm, useToast } from '#ui';
import { posterHtml } from './poster';
import { strings } from './strings';

export function StaticCodeCard(): ReactNode {
  const t = useStrings(strings);
  const { language } = useFormat();
  const { company } = useMembership();
  const { api } = useClient();
  const write = useWrite();
  const { files } = useDevice();
  const confirm = useConfirm();
  const toast = useToast();

  const print = useAction(async () => {
    const { payload } = await api.call('getCurrentQr');
    const labels = {
      language,
      company: company.name,
      heading: t.scanToPunch,
      steps: t.posterSteps,
    };
    await files.print(posterHtml({ ...labels, payload }));
  });

  const replace = useAction(async () => {
    if (!(await confirm({ ...t.replaceQuestion, destructive: true }))) return;
    await write('replaceStaticQr', {});
    await api.refresh('getCurrentQr').catch(() => undefined);
    toast(t.replaced);
  });

  return (
    <ListCard>
      <ListRow icon={Printer} title={t.print} subtitle={t.printHint} onPress={print.run} />
      <ListRow icon={RefreshCw} title={t.replace} subtitle={t.replaceHint} onPress={replace.run} />
    </ListCard>
  );
}
