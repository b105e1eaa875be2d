import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { knownShifts, openShiftOf } from '#client';
import { useStrings } from '#i18n';
import { useAction, useClient, useGo } from '#runtime';
import { Heading, ListCard, ListRow, useConfirm } from '#ui';
import { DownloadRow } from './download-row';
import { strings } from './strings';
import { useUnsentCount } from './use-unsent-count';

export function AccountSection(): ReactNode {
  const t = useStrings(strings);
  const client = useClient();
  const go = useGo();
  const confirm = useConfirm();
  const unsent = useUnsentCount();

  const signOut = useAction(async () => {
    const work = client.work.get();
    const isOnShift = work && openShiftOf(knownShifts(work, client.now()));
    const warnings = [
      ...(unsent > 0 ? [{ title: t.unsent(unsent), body: t.unsentAtSignOut }] : []),
      ...(isOnShift ? [t.onShiftAtSignOut] : []),
    ];
    const question = warnings[0]
      ? {
          title: warnings[0].title,
          body: warnings.map(({ body }) => body).join('\n\n'),
          destructive: true,
        }
      : { title: t.signOutTitle, body: t.signOutBody };
    if (await confirm({ ...question, action: t.signOut })) await client.signOut();
  });

  return (
    <>
      <Heading>{t.account}</Heading>
      <ListCard>
        <ListRow
          icon={ShieldCheck}
          title={t.privacy}
          subtitle={t.privacyHint}
          onPress={() => go.to('Privacy')}
        />
        <DownloadRow />
        <ListRow icon={LogOut} title={t.signOut} onPress={signOut.run} />
        <ListRow
          icon={UserX}
          color="error"
          title={t.deleteAccount}
          onPress={() => go.to('DeleteAccount')}
        />
      </ListCard>
    </>
  );
}
