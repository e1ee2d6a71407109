import type { IconName } from '~/components/Icon';
import { MAX_ACTIVITY_EVENT_COUNT } from '~/domain/activity';
import type { AppConfig } from '~/services';

type PrivacySection = {
  title: string;
  footnote?: string;
  rows: { icon: IconName; title: string; subtitle: string }[];
};

const PLATFORM_VENDORS = { ios: 'Apple', android: 'Google' };

/** The retention periods are those of server/bellwren/retention.py. */
export function buildPrivacySections(
  platform: AppConfig['platform'],
): PrivacySection[] {
  return [
    {
      title: 'Only on this phone',
      rows: [
        {
          icon: 'alarm',
          title: 'Alarms you set here',
          subtitle: 'The server and your assistants never see them.',
        },
        {
          icon: 'mic',
          title: 'What you say or type',
          subtitle:
            'Speech becomes text on the phone. No audio is kept or sent.',
        },
        {
          icon: 'time',
          title: 'Activity',
          subtitle: `The last ${MAX_ACTIVITY_EVENT_COUNT} changes to your alarms.`,
        },
      ],
    },
    {
      title: "On Bellwren's server",
      footnote:
        'Delete all data erases this and gives the phone a new identifier. It is also erased after a year without use.',
      rows: [
        {
          icon: 'sparkles',
          title: 'Alarms an assistant set',
          subtitle:
            'Their times, labels and status, so that assistant can check on them. Finished requests and deleted alarms are erased after 7 days.',
        },
        {
          icon: 'link',
          title: 'Connections',
          subtitle:
            "Each assistant's name, when it was paired and when it was last active.",
        },
        {
          icon: 'phone-portrait',
          title: 'This phone',
          subtitle:
            'A random identifier, its operating system, time zone and push token, and whether notifications are on.',
        },
      ],
    },
    {
      title: 'With other companies',
      footnote:
        'What you tell an assistant is covered by its own privacy policy.',
      rows: [
        {
          icon: 'notifications',
          title: 'Push messages',
          subtitle: `${PLATFORM_VENDORS[platform]} tells this phone that a request is waiting. The message has no time or label.`,
        },
        {
          icon: 'bug',
          title: 'Crash reports',
          subtitle:
            'Bugsnag gets the error, an installation identifier, and details of the phone and the app. Never labels, requests, code words or secrets.',
        },
        {
          icon: 'card',
          title: 'Purchases',
          subtitle:
            'The store handles payment. Bellwren learns only whether you are subscribed, and until when.',
        },
      ],
    },
  ];
}
