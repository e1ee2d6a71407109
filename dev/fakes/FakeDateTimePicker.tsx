import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { type ReactElement, useState } from 'react';
import { StyleSheet, Text, TextInput } from 'react-native';

import type { DateTimePickerProps } from '~/services/dateTimePicker';
import { FakeSystemDialog } from '~dev/fakes/FakeSystemDialog';

const FIELDS = {
  date: { label: 'Date (YYYY-MM-DD)', pattern: 'yyyy-MM-dd' },
  time: { label: 'Time (HH:MM)', pattern: 'HH:mm' },
};

export function FakeDateTimePicker({
  mode,
  initialValue,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { label, pattern } = FIELDS[mode];
  const [text, setText] = useState(format(initialValue, pattern));
  const value = parse(text, pattern, initialValue);

  function confirmValue(): void {
    if (isValid(value)) onConfirm(value);
  }

  return (
    <FakeSystemDialog
      title={label}
      confirmLabel="OK"
      cancelLabel="Cancel"
      onConfirm={confirmValue}
      onCancel={onCancel}
    >
      <TextInput
        aria-label={label}
        autoFocus
        style={styles.input}
        value={text}
        onChangeText={setText}
        onSubmitEditing={confirmValue}
      />
      {!isValid(value) && <Text>Not a valid {mode}.</Text>}
    </FakeSystemDialog>
  );
}

const styles = StyleSheet.create({
  input: {
    padding: 12,
    borderRadius: 12,
    fontSize: 28,
    textAlign: 'center',
    backgroundColor: '#FFFFFF',
  },
});
