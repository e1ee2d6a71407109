import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';

/** Returns a function that closes the sheet, which would cover the new screen, and navigates. */
export function useSheetNavigation(): (
  routeName: 'Alarms' | 'Upgrade',
) => void {
  const { dismiss } = useBottomSheetModal();
  const navigation = useNavigation();

  return (routeName) => {
    dismiss();
    navigation.navigate(routeName);
  };
}
