import { render, screen } from '@testing-library/react-native';

import { AppSwitch } from '~/components/AppSwitch';

it('passes its label in the prop that the native switch reads', async () => {
  await render(
    <AppSwitch accessibilityLabel="Enabled" value onValueChange={jest.fn()} />,
  );

  expect(screen.root).toHaveProp('accessibilityLabel', 'Enabled');
});
