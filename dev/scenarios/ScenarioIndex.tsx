import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { SCENARIOS } from '~dev/scenarios/scenarioRegistry';

export function ScenarioIndex(): ReactElement {
  return (
    <ScrollView>
      <ul aria-label="Scenarios">
        {SCENARIOS.map(({ name }) => (
          <li key={name}>
            <a href={`?scenario=${name}`}>{name}</a>
          </li>
        ))}
      </ul>
    </ScrollView>
  );
}
