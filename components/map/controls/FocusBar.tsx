import { Appear, Banner, Chip, layout, useIsNarrow, useToast } from '@/components/ui';
import { useFoundCount } from '@/hooks/useFound';
import { useAppDispatch } from '@/hooks/useStore';
import { countOf, formatCount } from '@/lib/format';
import type { Focus } from '@/lib/places/focus';
import type { MapRequest } from '@/lib/routes';
import { feelSuccess } from '@/platform/haptics';
import { setFound } from '@/store/found';
import { View } from 'react-native';

interface Props {
  focus: Focus;
  request: MapRequest;
  onClear: () => void;
}

/** Names what is highlighted, clears it, and marks all of it as found. */
export function FocusBar({ focus, request, onClear }: Props) {
  const dispatch = useAppDispatch();
  const narrow = useIsNarrow();
  const toast = useToast();
  const { found, total } = useFoundCount(focus.markers);
  const count = (focus.ownPins ?? focus.markers).length;

  if (count === 0 && (request.focus ?? request.named ?? !focus.label)) {
    return (
      <Banner
        floating
        icon="help-circle"
        message="This place is not in the game data"
        action={{ label: 'Dismiss', onPress: onClear }}
      />
    );
  }

  const figure = count === 1 ? undefined : formatCount(count);
  const stillAhead = request.plan ?? request.steps;
  const markAll = () => {
    feelSuccess();
    const ids = focus.markers.filter(({ collectible }) => collectible).map(({ id }) => id);
    const message = `${countOf(total - found, 'marker')} marked as found`;
    toast({ message, undo: dispatch(setFound(ids, true)) });
  };
  return (
    <Appear style={[layout.row, layout.seeThrough]}>
      <Chip
        filled
        surface="floating"
        testID="focus"
        label={focus.label}
        count={figure}
        aria-label={['Clear focus:', focus.label, figure].join(' ').trim()}
        trailingIcon="close-circle"
        onPress={onClear}
      />
      {total > 1 && found < total && !stillAhead && (
        <View>
          <Chip
            surface="floating"
            icon="checkmark-done"
            label={narrow ? 'Mark all' : 'Mark all found'}
            aria-label="Mark all found"
            onPress={markAll}
          />
        </View>
      )}
    </Appear>
  );
}
