import { ISSUE_STATUSES, type Issue, type IssueStatus } from '@attendance/contract';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { useAction, useFeed, useMembership, useParams, useWrite } from '#runtime';
import { Button, Column, Pill, Row, Select, Text, type Tone } from '#ui';
import { FeedScreen, type FeedFrame } from './feed-screen';
import { strings } from './strings';

const TONES: Record<IssueStatus, Tone> = {
  open: 'attention',
  in_progress: 'primary',
  resolved: 'neutral',
};

const NEXT_STEPS: Record<IssueStatus, IssueStatus[]> = {
  open: ['in_progress', 'resolved'],
  in_progress: ['resolved'],
  resolved: ['open'],
};

export function IssueList(frame: FeedFrame): ReactNode {
  const t = useStrings(strings);
  const mayAnswer = useMembership().may('messages.manage');
  const [params, setParams] = useParams<'Inbox'>();
  const status = ISSUE_STATUSES.find((known) => known === params.status);
  const feed = useFeed('listIssues', { query: { status } });
  // Until they are fetched again, older pages are those of the last filter.
  const items = feed.items.filter((issue) => !status || issue.status === status);

  const options = [
    { value: undefined, label: t.allIssues },
    ...ISSUE_STATUSES.map((value) => ({ value, label: t.status[value] })),
  ];
  const none = {
    title: t.noIssues,
    body: mayAnswer ? t.noIssuesForManager : t.noIssuesForEmployee,
  };
  const noneMatch = { title: t.noneWithStatus, body: t.noneWithStatusBody };

  return (
    <FeedScreen
      {...frame}
      feed={{ ...feed, items }}
      renderItem={(issue) => <IssueRow {...issue} />}
      empty={{ icon: MessageSquareWarning, ...(status ? noneMatch : none) }}
      tools={
        mayAnswer &&
        (status || items.length > 0) && (
          <Select
            label={t.show}
            hideLabel
            options={options}
            value={status}
            onChange={(chosen) => setParams({ status: chosen })}
          />
        )
      }
    />
  );
}

function IssueRow({ id, revision, title, body, status, authorName, createdAt }: Issue): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const mayAnswer = useMembership().may('messages.manage');
  const when = format.dateTime(createdAt);

  return (
    <Column gap={4} style={{ paddingVertical: 14 }}>
      <Row align="flex-start">
        <Column grow>
          <Text variant="strong">{title}</Text>
        </Column>
        <Pill label={t.status[status]} tone={TONES[status]} />
      </Row>
      <Text selectable>{body}</Text>
      <Text variant="caption">{mayAnswer ? `${format.person(authorName)} · ${when}` : when}</Text>
      {mayAnswer && (
        <Row wrap gap={8} style={{ marginTop: 6 }}>
          {NEXT_STEPS[status].map((next) => (
            <StatusButton revision={revision} key={next} id={id} status={next} />
          ))}
        </Row>
      )}
    </Column>
  );
}

function StatusButton({
  id,
  revision,
  status,
}: Pick<Issue, 'id' | 'revision' | 'status'>): ReactNode {
  const t = useStrings(strings);
  const write = useWrite();
  const { run, busy } = useAction(() =>
    write('setIssueStatus', { params: { id }, body: { status }, revision }),
  );
  return <Button label={t.mark[status]} look="soft" compact busy={busy} onPress={run} />;
}
