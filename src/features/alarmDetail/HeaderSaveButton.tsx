import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

import { Button } from '~/components/Button';

type Props = { disabled: boolean; onPress: () => void };

/** Renders into the native header of the enclosing screen. */
export function HeaderSaveButton({ disabled, onPress }: Props): null {
  const navigation = useNavigation();

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <Button
          label="Save"
          variant="plain"
          disabled={disabled}
          onPress={onPress}
        />
      ),
    });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [disabled, navigation, onPress]);

  return null;
}
