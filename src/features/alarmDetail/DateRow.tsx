import { type ReactElement, useState } from 'react';

import { DatePicker } from '~/components/DatePicker';
import { ListRow } from '~/components/ListRow';
import { formatDay } from '~/domain/dateFormat';
import { capitalizeText } from '~/domain/textFormat';
import { useCurrentTime } from '~/hooks/useCurrentTime';

type Props = { date: string; onChange: (date: string) => void };

export function DateRow({ date, onChange }: Props): ReactElement {
  const now = useCurrentTime();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <ListRow
        title="Date"
        value={capitalizeText(formatDay(date, now))}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePicker
          date={date}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
