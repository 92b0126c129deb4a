import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { Portal } from 'react-native-paper';

import { useBackButton } from '../useBackButton';
import { SheetFrame, type SheetProps } from './SheetFrame';

/**
 * Every sheet in the app. It is as tall as its content, covers the tab bar, and steps aside while
 * another screen is in front. Its children are mounted only while it shows.
 */
export function Sheet(props: SheetProps) {
  const inFront = useIsFocused();
  const [showing, setShowing] = useState(false);
  if (props.open && !showing) setShowing(true);
  if (showing && !props.open && !inFront) setShowing(false);
  useBackButton(props.open, props.onClose);

  if (!showing || !inFront) return null;
  return (
    <Portal>
      <SheetFrame {...props} onGone={() => setShowing(false)} />
    </Portal>
  );
}
