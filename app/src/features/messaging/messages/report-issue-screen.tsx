import type { ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useGo } from '#runtime';
import { MessageForm } from './message-form';
import { strings } from './strings';

export default function ReportIssueScreen(): ReactNode {
  const t = useStrings(strings);
  const go = useGo();
  return (
    <MessageForm
      route="reportIssue"
      labels={{ title: t.reportIssue, ...t.issueForm }}
      onSent={() => go.instead('Messages', { show: 'issues' })}
    />
  );
}
