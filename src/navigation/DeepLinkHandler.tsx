import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import * as Linking from 'expo-linking';
import { useEffect, useEffectEvent } from 'react';

import { useRuntime } from '~/hooks/useRuntime';

const PAIR_URL_PATTERN = /^bellwren:\/\/pair(?:[/?#]|$)/i;

/** Navigates for a link or a pressed notification, including the one that launched the app. */
export function DeepLinkHandler(): null {
  const { notifier } = useRuntime().services;
  const navigation = useNavigation();
  const { dismissAll: dismissSheets } = useBottomSheetModal();

  const openAlarm = useEffectEvent((alarmId: string) => {
    dismissSheets();
    navigation.navigate('AlarmDetail', { alarmId }, { pop: true });
  });

  const openUrl = useEffectEvent((url: string | null) => {
    if (!url || !PAIR_URL_PATTERN.test(url)) return;
    // Otherwise the next mount would open this URL again.
    Linking.clearInitialURL();
    dismissSheets();
    // A second Pair screen would replace the pairing session that is in progress.
    navigation.navigate('Pair', undefined, { merge: true, pop: true });
  });

  useEffect(
    () => notifier.onPress((alarmId) => openAlarm(alarmId)),
    [notifier],
  );

  useEffect(() => {
    // getInitialURL() is null if a push started React Native before the link opened the app.
    openUrl(Linking.getLinkingURL());
    const subscription = Linking.addEventListener('url', ({ url }) =>
      openUrl(url),
    );
    return () => subscription.remove();
  }, []);

  return null;
}
