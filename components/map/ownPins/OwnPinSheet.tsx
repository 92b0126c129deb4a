import { View } from 'react-native';

import {
  Button,
  layout,
  RoundButton,
  Sheet,
  Text,
  useLastDefined,
  useToast,
  Well,
} from '@/components/ui';
import { useAppDispatch } from '@/hooks/useStore';
import { formatPoint } from '@/lib/format';
import { OWN_PINS, ownPinName } from '@/lib/places/ownPins';
import { deletePin, type OwnPin } from '@/store/pins';

import type { OwnPinOverlay } from '../overlay';
import type { OverlayActions } from '../useOverlays';
import { PinEditor } from './PinEditor';

type Mode = OwnPinOverlay['mode'];

interface Props {
  pin: OwnPin | undefined;
  mode: Mode | undefined;
  overlays: OverlayActions;
}

export function OwnPinSheet({ pin: selected, mode, overlays }: Props) {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const pin = useLastDefined(selected);
  const editing = useLastDefined(mode) === 'edit';
  if (!pin) return null;

  const switchTo = (next: Mode) => overlays.show({ kind: 'ownPin', id: pin.id, mode: next });
  const remove = () => {
    overlays.close();
    toast({ message: 'Pin deleted', icon: 'trash', undo: dispatch(deletePin(pin.id)) });
  };
  const footer = editing ? (
    <Button label="Done" icon="checkmark" onPress={() => switchTo('view')} />
  ) : (
    <View style={layout.row}>
      <Button
        kind="outlined"
        icon="move"
        label="Move"
        onPress={() => switchTo('move')}
        style={layout.fill}
      />
      <Button
        icon="create-outline"
        label="Edit"
        onPress={() => switchTo('edit')}
        style={layout.fill}
      />
    </View>
  );
  return (
    <Sheet
      open={Boolean(selected) && mode !== 'move'}
      modal={false}
      maxCover={0.72}
      contentKey={pin.id}
      eyebrow={OWN_PINS.name}
      title={ownPinName(pin)}
      detail={formatPoint(pin)}
      leading={<Well glyph={pin.icon} colour={pin.colour} size="lg" />}
      action={
        <RoundButton
          kind="bare"
          tone="danger"
          icon="trash-outline"
          label="Delete pin"
          onPress={remove}
        />
      }
      footer={footer}
      onHeight={overlays.setSheetHeight}
      onClose={overlays.close}
    >
      {editing ? <PinEditor pin={pin} /> : pin.note !== '' && <Text tone="muted">{pin.note}</Text>}
    </Sheet>
  );
}
