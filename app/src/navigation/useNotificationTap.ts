import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStores } from '../store/StoreProvider';

/** Opens today's fortune when the morning notification is tapped, whether or not the app was running. */
export function useNotificationTap(): void {
  const navigation = useNavigation();
  const { push } = useStores().services;
  useEffect(
    () =>
      push?.onReceive(() =>
        navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Fortune', params: { view: 'today' } })),
      ),
    [push, navigation],
  );
}
