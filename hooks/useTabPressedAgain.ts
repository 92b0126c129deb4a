import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation, type ParamListBase } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** Calls back when the player taps the tab of this screen while it is already in front. */
export function useTabPressedAgain(handler: () => void) {
  const navigation = useNavigation();
  const handle = useEffectEvent(handler);
  useEffect(() => {
    const tabs = navigation.getParent<BottomTabNavigationProp<ParamListBase> | undefined>();
    return tabs?.addListener('tabPress', () => navigation.isFocused() && handle());
  }, [navigation]);
}
