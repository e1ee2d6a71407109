import {
  addSampleAlarms,
  addUserAlarms,
  stallCalls,
} from '~dev/scenarios/sampleData';
import type {
  CallbackStep,
  InteractionStep,
  Scenario,
} from '~dev/scenarios/scenario';

const TRAIN_REQUEST = 'Leave for the train at ten past eight on weekdays';
const WAKE_REQUEST = 'Wake me at 7:15 tomorrow';
// A browser scrolls the page to a field that is filled while still off screen.
const SHEET_OPENING_MS = 1200;

const LISTENING_STEPS: InteractionStep[] = [
  { tap: 'Speak a request' },
  { waitFor: 'Listening…' },
];

function createTypingSteps(text: string): InteractionStep[] {
  return [
    { tap: 'Type a request' },
    { waitMs: SHEET_OPENING_MS },
    { type: text, into: 'Alarm request' },
  ];
}

function createTypedScenario(name: string, text: string): Scenario {
  return { name, arrange: addSampleAlarms, steps: createTypingSteps(text) };
}

function createSpokenScenario(
  name: string,
  run: CallbackStep['run'],
): Scenario {
  return {
    name,
    arrange: addSampleAlarms,
    steps: [...LISTENING_STEPS, { run }],
  };
}

export const REQUEST_SCENARIOS: Scenario[] = [
  { name: 'request-empty', steps: [{ tap: 'Type a request' }] },
  { name: 'request-listening', steps: LISTENING_STEPS },
  createSpokenScenario('request-listening-proposal', ({ services }) =>
    services.speechRecognizer.emitTranscript('Wake me at half past six'),
  ),
  createSpokenScenario('request-speech-silent', ({ services }) =>
    services.speechRecognizer.endRecognition('no_speech'),
  ),
  {
    name: 'request-speech-denied',
    arrange: ({ services }) =>
      services.speechRecognizer.setPermission('denied'),
    steps: [{ tap: 'Speak a request' }],
  },
  {
    name: 'request-speech-unavailable',
    arrange: ({ services }) => services.speechRecognizer.setAvailable(false),
    steps: [{ tap: 'Speak a request' }],
  },
  createTypedScenario('request-proposal', TRAIN_REQUEST),
  createTypedScenario('request-proposal-one-off', 'Laundry in 45 minutes'),
  createTypedScenario('request-proposal-other-day', 'Dentist next Friday at 3'),
  createTypedScenario(
    'request-proposal-repeat-end',
    'Antibiotics every day at 8pm for three weeks',
  ),
  createTypedScenario('request-no-time', 'Call the dentist on Friday'),
  createTypedScenario('request-unsupported-repeat', 'Every other Monday at 7'),
  createTypedScenario('request-existing-alarm', 'Cancel my 7am alarm'),
  {
    name: 'request-at-limit',
    arrange: (runtime) => addUserAlarms(runtime, 5),
    steps: createTypingSteps(WAKE_REQUEST),
  },
  {
    name: 'request-permission-denied',
    arrange: ({ services }) => services.alarmScheduler.setPermission('denied'),
    steps: createTypingSteps(WAKE_REQUEST),
  },
  {
    name: 'request-creating',
    arrange: ({ services }) => stallCalls(services.alarmScheduler, 'schedule'),
    steps: [...createTypingSteps(WAKE_REQUEST), { tap: 'Create' }],
  },
  {
    name: 'request-scheduling-error',
    arrange: ({ services }) =>
      services.alarmScheduler.setError(new Error('scheduler unavailable')),
    steps: [...createTypingSteps(WAKE_REQUEST), { tap: 'Create' }],
  },
  {
    name: 'request-created',
    steps: [...createTypingSteps(WAKE_REQUEST), { tap: 'Create' }],
  },
];
