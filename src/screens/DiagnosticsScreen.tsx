import type { ReactElement } from 'react';

import { AppText } from '~/components/AppText';
import { ListGroup } from '~/components/ListGroup';
import { MessageState } from '~/components/MessageState';
import { Screen } from '~/components/Screen';
import { Section } from '~/components/Section';
import { requestAlarmPermission } from '~/features/alarms/requestAlarmPermission';
import { CheckRow } from '~/features/diagnostics/CheckRow';
import {
  type FixAction,
  getOverallStatus,
  isProblem,
  summarizeChecks,
} from '~/features/diagnostics/diagnosticCheck';
import { useDiagnostics } from '~/features/diagnostics/useDiagnostics';
import { Character } from '~/features/room/character/Character';
import { useCompactWindow } from '~/hooks/useCompactWindow';
import { useErrorHandler } from '~/hooks/useErrorHandler';
import { useRuntime } from '~/hooks/useRuntime';
import type { ScreenProps } from '~/navigation/types';

const HEADERS = {
  passed: {
    pose: 'waving',
    message: 'Bellwren found nothing to fix.',
  },
  failed: {
    pose: 'concerned',
    message: 'You could miss an alarm.',
  },
  warning: {
    pose: 'concerned',
    message: "This doesn't stop a set alarm.",
  },
  running: { pose: 'listening', message: 'This only takes a moment.' },
} as const;

const DISCLAIMER =
  "No check can guarantee a ring. For critical needs, also set an alarm in your phone's Clock app.";

export function DiagnosticsScreen({
  navigation,
}: ScreenProps<'Diagnostics'>): ReactElement {
  const runtime = useRuntime();
  const { alarmScheduler, notifier } = runtime.services;
  const { assistantChecks, deviceChecks, runChecks } = useDiagnostics();
  const handleError = useErrorHandler(
    "That didn't work. Change it in your phone's Settings app.",
  );
  const isCompact = useCompactWindow();
  const checks = [...deviceChecks, ...assistantChecks];
  const { pose, message } = HEADERS[getOverallStatus(checks)];
  const sections = [
    { title: 'Needs attention', rows: checks.filter(isProblem) },
    {
      title: 'This phone',
      rows: deviceChecks.filter((check) => !isProblem(check)),
    },
    {
      title: 'Assistants',
      rows: assistantChecks.filter((check) => !isProblem(check)),
    },
  ].filter(({ rows }) => rows.length > 0);

  const fixes: Record<FixAction, () => unknown> = {
    openAlarmList: () => navigation.navigate('Alarms'),
    openAlarmSettings: () => alarmScheduler.openSettings('alarms'),
    openConnections: () => navigation.navigate('Connections'),
    openFullScreenSettings: () => alarmScheduler.openSettings('fullScreen'),
    openNotificationSettings: () =>
      alarmScheduler.openSettings('notifications'),
    openSoundSettings: () => alarmScheduler.openSettings('sound'),
    requestAlarmPermission: () =>
      requestAlarmPermission(runtime).then(runChecks),
    requestNotificationPermission: () =>
      notifier.requestPermission().then(runChecks),
    sync: runChecks,
  };

  async function applyFix(action: FixAction): Promise<void> {
    try {
      await fixes[action]();
    } catch (error) {
      handleError(error);
    }
  }

  return (
    <Screen>
      <MessageState
        illustration={<Character pose={pose} size={isCompact ? 72 : 110} />}
        title={summarizeChecks(checks)}
        message={message}
      />
      {sections.map(({ title, rows }) => (
        <Section key={title} title={title}>
          <ListGroup>
            {rows.map((check) => (
              <CheckRow key={check.title} check={check} onFix={applyFix} />
            ))}
          </ListGroup>
        </Section>
      ))}
      <AppText variant="caption" color="onSurfaceVariant" isCentered>
        {DISCLAIMER}
      </AppText>
    </Screen>
  );
}
