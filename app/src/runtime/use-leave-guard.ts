import { NavigationContext, usePreventRemove } from '@react-navigation/native';
import { useContext, type RefObject } from 'react';
import { commonStrings, useStrings } from '../i18n';
import { useConfirm } from '../ui';

/** Asks before a screen with unsaved text is left, unless it is the save that leaves it. */
export function useLeaveGuard(hasUnsavedText: boolean, isSaving: RefObject<boolean>): void {
  const t = useStrings(commonStrings);
  const confirm = useConfirm();
  const navigation = useContext(NavigationContext);
  // A companion's form is on no screen, and so has none to guard.
  if (!navigation) return;

  // oxlint-disable-next-line react-hooks/rules-of-hooks -- a form never moves onto a screen or off one
  usePreventRemove(hasUnsavedText, async ({ data }) => {
    const question = {
      title: t.discardTitle,
      body: t.discardBody,
      action: t.discard,
      destructive: true,
    };
    if (isSaving.current || (await confirm(question))) navigation.dispatch(data.action);
  });
}
