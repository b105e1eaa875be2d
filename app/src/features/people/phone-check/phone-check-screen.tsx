import { Fragment, useEffect, type ReactNode } from 'react';
import { useStrings } from '#i18n';
import { useDevice, useRefreshAll } from '#runtime';
import { Heading, ListCard, Notice, Screen, Text } from '#ui';
import { FindingRow } from './finding';
import { strings } from './strings';
import { useLocationFindings } from './use-location-findings';
import { useBackgroundFindings, useNotificationFindings } from './use-pocket-findings';
import { useCameraFinding, useClockFinding, useConnectionFinding } from './use-punching-findings';

export default function PhoneCheckScreen(): ReactNode {
  const t = useStrings(strings);
  const { appVersion, foreground } = useDevice();
  const refreshAll = useRefreshAll();
  // SWR would pass over a return from the system's settings within five seconds.
  useEffect(
    () => foreground.subscribe(() => foreground.get() && void refreshAll()),
    [foreground, refreshAll],
  );
  const punching = [useConnectionFinding(), useClockFinding(), useCameraFinding()];
  const sections = [
    { heading: t.punching, findings: punching.filter((finding) => finding !== undefined) },
    { heading: t.location, findings: useLocationFindings() },
    {
      heading: t.whileClosed,
      findings: [...useBackgroundFindings(), ...useNotificationFindings()],
    },
  ].filter(({ findings }) => findings.length > 0);
  const faults = sections.flatMap(({ findings }) => findings).filter(({ is }) => is === 'bad');

  return (
    <Screen title={t.title}>
      <Notice
        tone={faults.length > 0 ? 'attention' : 'primary'}
        title={faults.length > 0 ? t.faults(faults.length) : t.noFaults}
      />
      {sections.map(({ heading, findings }) => (
        <Fragment key={heading}>
          <Heading>{heading}</Heading>
          <ListCard>
            {findings.map((finding) => (
              <FindingRow key={finding.title} {...finding} />
            ))}
          </ListCard>
        </Fragment>
      ))}
      <Text variant="caption">{t.version(appVersion)}</Text>
    </Screen>
  );
}
