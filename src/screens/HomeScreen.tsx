import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { AlarmList } from '~/features/alarms/components/AlarmList';
import { RequestFooter } from '~/features/alarms/components/RequestFooter';
import { HomeHeader } from '~/features/home/HomeHeader';
import { RoomOverview } from '~/features/home/RoomOverview';
import { useRuntime } from '~/hooks/useRuntime';

export function HomeScreen(): ReactElement {
  const isBoringMode = useStore(
    useRuntime().settingsStore,
    (state) => state.boringMode,
  );
  const [isListening, setIsListening] = useState(false);

  return (
    <>
      <HomeHeader isBoringMode={isBoringMode} />
      {isBoringMode ? (
        <AlarmList />
      ) : (
        <RoomOverview isListening={isListening} />
      )}
      <RequestFooter onListeningChange={setIsListening} />
    </>
  );
}
