import './preview/nativeControls.css';

import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';

import { startPreview } from '~dev/preview/startPreview';
import { ScenarioPreview } from '~dev/scenarios/ScenarioPreview';

// BottomSheetTextInput calls this on blur, and react-native-web lacks it.
Object.assign(TextInput.State, {
  currentlyFocusedInput: TextInput.State.currentlyFocusedField,
});

const searchParams = new URLSearchParams(location.search);
const scenarioName = searchParams.get('scenario');
const serverUrl =
  searchParams.get('server') ??
  process.env.EXPO_PUBLIC_SERVER_URL ??
  'http://localhost:8000';

const rootElement = scenarioName ? (
  <ScenarioPreview name={scenarioName} />
) : (
  startPreview(serverUrl)
);

registerRootComponent(() => rootElement);
