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
  const footer = (
    <View style={layout.wrap}>
      <RoundButton
        kind="raised"
        tone="danger"
        icon="trash-outline"
        label="Delete pin"
        onPress={remove}
      />
      {!editing && (
        <Button kind="outlined" label="Move" onPress={() => switchTo('move')} style={layout.grow} />
      )}
      <Button
        icon={editing ? 'checkmark' : 'create-outline'}
        label={editing ? 'Done' : 'Edit'}
        onPress={() => switchTo(editing ? 'view' : 'edit')}
        style={layout.grow}
      />
    </View>
  );
  return (
    <Sheet
      open={Boolean(selected) && mode !== 'move'}
      modal={false}
      maxCover={0.66}
      contentKey={pin.id}
      eyebrow={OWN_PINS.name}
      title={ownPinName(pin)}
      detail={formatPoint(pin)}
      leading={(size) => <Well glyph={pin.icon} colour={pin.colour} size={size} />}
      footer={footer}
      onHeight={overlays.setSheetHeight}
      onClose={overlays.close}
    >
      {editing ? <PinEditor pin={pin} /> : pin.note !== '' && <Text tone="muted">{pin.note}</Text>}
    </Sheet>
  );
}
