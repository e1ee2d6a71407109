import { useNavigation } from '@react-navigation/native';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/components/AppText';
import { Button } from '~/components/Button';
import { TextButton } from '~/components/TextButton';
import type { BillingActions } from '~/features/billing/useBillingActions';
import { useErrorHandler } from '~/hooks/useErrorHandler';
import { spacing } from '~/theme';

// App Review requires links to the terms of use and the privacy policy beside an offer.
const TERMS_OF_USE_URL =
  'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/';

type Props = Pick<BillingActions, 'runAction' | 'runningAction'> & {
  hasPrice: boolean;
};

export function UpgradeActions({
  hasPrice,
  runAction,
  runningAction,
}: Props): ReactElement {
  const navigation = useNavigation();
  const handleError = useErrorHandler("Couldn't open the browser.");

  return (
    <>
      <Button
        label="Subscribe"
        isLoading={runningAction === 'purchase'}
        disabled={!hasPrice || runningAction === 'restore'}
        onPress={() => runAction('purchase')}
      />
      <Button
        label="Restore"
        variant="plain"
        isLoading={runningAction === 'restore'}
        disabled={runningAction === 'purchase'}
        onPress={() => runAction('restore')}
      />
      <View>
        <AppText variant="caption" color="onSurfaceVariant" isCentered>
          Renews monthly until you cancel. If it ends, the alarms you have keep
          ringing.
        </AppText>
        <View style={styles.links}>
          <TextButton
            label="Terms of Use"
            color="onSurfaceVariant"
            onPress={() => openURL(TERMS_OF_USE_URL).catch(handleError)}
          />
          <TextButton
            label="Privacy"
            color="onSurfaceVariant"
            onPress={() => navigation.navigate('Privacy')}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xxl,
  },
});
