import {
  useNavigation,
  useNavigationState,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';

import type { MapRequest, ScreenParams } from '@/lib/routes';

const NOTHING_ASKED: NonNullable<ScreenParams['Map']> = {};

/** The Map's route holds what it is asked to show, so that a link to it shows the same. */
export function useMapRoute() {
  const navigation = useNavigation<NativeStackNavigationProp<ScreenParams, 'Map'>>();
  const { key, params: request = NOTHING_ASKED } = useRoute<RouteProp<ScreenParams, 'Map'>>();
  const pushed = useNavigationState(({ routes }) => routes[0]?.key !== key);
  const underAnotherMap = useNavigationState(
    ({ routes }) => routes.findLast(({ name }) => name === 'Map')?.key !== key,
  );

  // Once the player has left for another tab, back no longer leads to where the request came from.
  const [left, setLeft] = useState<MapRequest>();
  useEffect(
    () => navigation.getParent()?.addListener('blur', () => setLeft(request)),
    [navigation, request],
  );
  const from = left === request ? undefined : request.from;

  return {
    request,
    ask: (next: MapRequest) => navigation.replaceParams({ ...next, from }),
    goBack: from || pushed ? () => navigation.goBack() : undefined,
    underAnotherMap,
  };
}
