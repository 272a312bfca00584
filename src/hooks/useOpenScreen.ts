import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { StackActions, useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import type { RootStackParams } from '@/types/navigation';

type OpenScreen = <Name extends keyof RootStackParams>(
  name: Name,
  ...params: undefined extends RootStackParams[Name]
    ? [RootStackParams[Name]?]
    : [RootStackParams[Name]]
) => void;

/**
 * Returns a function that closes the keyboard and any sheet, then pushes a screen.
 * Opening `Tabs` pops back to the existing tab navigator instead.
 */
export function useOpenScreen(): OpenScreen {
  const navigation = useNavigation();
  const { dismissAll } = useBottomSheetModal();
  return (name, ...[params]) => {
    Keyboard.dismiss();
    dismissAll();
    navigation.dispatch(
      name === 'Tabs' ? StackActions.popTo(name, params) : StackActions.push(name, params),
    );
  };
}
