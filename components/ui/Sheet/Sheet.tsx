import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { Portal } from 'react-native-paper';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useToastClearance } from '../Toast/ToastProvider';
import { useBackButton } from '../useBackButton';
import { SheetFrame, type SheetProps } from './SheetFrame';
import { useCoverScreens } from './SheetHost';

interface Props extends SheetProps {
  /** Keeps the empty frame mounted while closed, so that it rises without waiting for a layout. */
  standby?: boolean;
}

/**
 * Every sheet in the app. It is as tall as its content, covers the tab bar, and steps aside while
 * another screen is in front. Its children are mounted only while it is open or sinking.
 */
export function Sheet({ standby, ...props }: Props) {
  const inFront = useIsFocused();
  const [filled, setFilled] = useState(false);
  if (props.open && !filled) setFilled(true);
  useBackButton(props.open, props.onClose);
  useCoverScreens(props.open && inFront && props.modal !== false);
  useToastClearance(props.open && inFront, { bottom: useSafeAreaFrame().height });

  if (!filled && !standby) return null;
  return (
    <Portal>
      <SheetFrame {...props} filled={filled} inFront={inFront} onSunk={() => setFilled(false)} />
    </Portal>
  );
}
