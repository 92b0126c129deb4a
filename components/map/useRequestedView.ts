import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';

import { CLOSE_UP_ZOOM } from '@/constants/map';
import { useAppStore } from '@/hooks/useStore';
import type { Point } from '@/lib/geometry';
import type { MapRequest } from '@/lib/routes';
import type { Camera, InitialView, Insets, WorldMapHandle } from '@/map/types';
import { saveCamera, selectCamera } from '@/store/settings';

function viewFor({ x, y, z }: MapRequest, points: readonly Point[]): InitialView | undefined {
  const lone = points.length === 1 ? points[0] : undefined;
  const centre = x !== undefined && y !== undefined ? { x, y } : lone;
  if (centre) return { camera: { x: centre.x, y: centre.y, zoom: z ?? CLOSE_UP_ZOOM } };
  return points.length > 0 ? { fit: points } : undefined;
}

/** Takes the camera to each new request, and remembers where it comes to rest. */
export function useRequestedView(
  map: RefObject<WorldMapHandle | null>,
  request: MapRequest,
  points: readonly Point[],
  insets: Insets,
) {
  const store = useAppStore();
  const answered = useRef(request);
  const rested = useRef<Camera>(undefined);

  const answer = useEffectEvent(() => {
    const view = viewFor(request, points);
    if (view && 'fit' in view) map.current?.fit(view.fit, insets);
    else if (view) map.current?.flyTo(view.camera, view.camera.zoom, insets);
  });
  useEffect(() => {
    if (answered.current !== request) answer();
    answered.current = request;
  }, [request]);

  return {
    firstView(): InitialView | undefined {
      if (rested.current) return { camera: rested.current };
      const camera = selectCamera(store.getState());
      return viewFor(request, points) ?? (camera && { camera });
    },
    rest(camera: Camera) {
      rested.current = camera;
      store.dispatch(saveCamera(camera));
    },
  };
}
