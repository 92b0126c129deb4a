import chunk from 'lodash/chunk';
import type { DerivedValue } from 'react-native-reanimated';

import type { PinStyle } from '@/lib/appearance';

import { useSteadiness } from '../camera/useSteadiness';
import { Pin } from './Pin';
import type { Seats } from './seats';

interface Props {
  seats: Seats;
  scale: DerivedValue<number>;
  pinStyle: PinStyle;
  markerScale: number;
  onActivate(id: string): void;
  onReach(id: string): void;
}

/**
 * Sharing an animated style makes a pinch cheap, but Reanimated applies it to all of its views again
 * whenever one more mounts. A style for each row of seats keeps both costs small.
 */
const SEATS_IN_A_ROW = 12;

function SeatRow({ seats, scale, ...shared }: Props) {
  const steadiness = useSteadiness(scale);
  return seats.map((mark, seat) => {
    if (!mark) return null;
    const { members: _, ...shown } = mark;
    return <Pin key={seat} {...shown} {...shared} steadiness={steadiness} />;
  });
}

export function PinLayer({ seats, ...shared }: Props) {
  return chunk(seats, SEATS_IN_A_ROW).map((row, n) => <SeatRow key={n} seats={row} {...shared} />);
}
