import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While there is an `onBack`, Android's back button calls it in place of leaving the screen. */
export function useBackButton(onBack: (() => void) | undefined): void {
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (!navigation?.isFocused()) return false;
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [navigation, onBack]);
}
