import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '~/components/Button';
import { TimePicker } from '~/components/TimePicker';
import { toWallTime } from '~/domain/zonedTime';
import { appendTime } from '~/features/alarmRequest/requestDraft';
import { useCurrentTime } from '~/hooks/useCurrentTime';
import { useIs24Hour } from '~/hooks/useIs24Hour';

type Props = { text: string; onChangeText: (text: string) => void };

export function PickTimeButton({ text, onChangeText }: Props): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const is24Hour = useIs24Hour();
  const nextHour = (toWallTime(useCurrentTime()).hour + 1) % 24;

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  return (
    <>
      <Button
        label="Pick a time"
        variant="secondary"
        leadingIcon="time-outline"
        onPress={openPicker}
      />
      {isPickerOpen && (
        <TimePicker
          time={{ hour: nextHour, minute: 0 }}
          onChange={(time) => onChangeText(appendTime(text, time, is24Hour))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
