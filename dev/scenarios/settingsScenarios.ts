import { addSampleAlarms } from '~dev/scenarios/sampleData';
import type { Scenario } from '~dev/scenarios/scenario';

const routes = [{ name: 'Home' }, { name: 'Settings' }];
const privacyRoutes = [{ name: 'Home' }, { name: 'Privacy' }];

export const SETTINGS_SCENARIOS: Scenario[] = [
  { name: 'settings-default', routes, arrange: addSampleAlarms },
  {
    name: 'settings-delete-confirmation',
    routes,
    arrange: addSampleAlarms,
    steps: [{ tap: 'Delete all data' }],
  },
  {
    name: 'settings-deletion-pending',
    routes,
    arrange: ({ services }) => services.network.setAirplaneMode(true),
    steps: [
      { tap: 'Delete all data' },
      { tap: 'Delete everything' },
      { scrollTo: 'Waiting for the server' },
    ],
  },
  { name: 'settings-privacy', routes: privacyRoutes },
  {
    name: 'settings-privacy-end',
    routes: privacyRoutes,
    steps: [{ scrollTo: 'Purchases' }],
  },
];
