import BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_WIDTH, duration, space } from '@/constants/metrics';
import { outOfSight } from '@/platform/outOfSight';
import { unscrollable } from '@/platform/unscrollable';

import { layout } from '../layout';
import { SheetBody, type SheetBodyProps } from './SheetBody';
import { Scrim, SheetGround } from './SheetParts';

export interface SheetProps extends SheetBodyProps {
  open: boolean;
  /** False while a drag could throw away something typed. */
  draggable?: boolean;
}

interface Props extends SheetProps {
  filled: boolean;
  inFront: boolean;
  onSunk: () => void;
}

const DRAG_SLOP: [number, number] = [-space.sm, space.sm];
const GLIDE = {
  duration: duration.normal,
  // It starts a frame in, or the first frame after a tap would show no sheet.
  easing: (time: number) => {
    'worklet';
    return 1 - (0.93 * (1 - time)) ** 3;
  },
};
/** It sets off for this height, and changes course once its content has been measured. */
const LIKELY_HEIGHT = 300;

export function SheetFrame({
  open,
  filled,
  inFront,
  onSunk,
  modal = true,
  draggable = true,
  onHeight,
  ...body
}: Props) {
  const sheet = useRef<BottomSheet>(null);
  const rise = useSharedValue(-1);
  const [height, setHeight] = useState(LIKELY_HEIGHT);
  const [firstIndex] = useState(open ? 0 : -1);
  const screen = useSafeAreaFrame();
  const { top } = useSafeAreaInsets();
  const inSight = filled && inFront;

  // gorhom ignores this until it is laid out. Later heights it follows by itself, and on a phone a
  // second request could aim at the height before, which it would take for closing.
  const isMeasured = height !== LIKELY_HEIGHT;
  useEffect(() => {
    if (open) sheet.current?.snapToIndex(0);
  }, [open, isMeasured]);

  // A timer, as gorhom reports nothing for a sheet that is closed before it has risen.
  const sunk = useEffectEvent(onSunk);
  useEffect(() => {
    if (open || !filled) return;
    Keyboard.dismiss();
    sheet.current?.close();
    const timer = setTimeout(() => sunk(), GLIDE.duration);
    return () => clearTimeout(timer);
  }, [open, filled]);

  return (
    <View
      aria-hidden={!inSight}
      collapsable={false}
      style={[
        StyleSheet.absoluteFill,
        open && inFront ? layout.seeThrough : styles.untouchable,
        !inSight && [styles.unseen, outOfSight],
      ]}
    >
      {modal && <Scrim rise={rise} onPress={open ? body.onClose : undefined} />}
      <BottomSheet
        ref={sheet}
        index={firstIndex}
        // It is sized here, since gorhom's own sizing leaves out a fixed header and footer.
        enableDynamicSizing={false}
        snapPoints={[height]}
        animatedIndex={rise}
        animationConfigs={GLIDE}
        topInset={top}
        containerStyle={unscrollable}
        // Sideways drags belong to the sliders and chip rows inside.
        activeOffsetY={DRAG_SLOP}
        failOffsetX={DRAG_SLOP}
        enablePanDownToClose={draggable}
        onClose={() => open && body.onClose()}
        keyboardBlurBehavior="restore"
        handleComponent={null}
        backgroundComponent={SheetGround}
        // gorhom's frame grows more slowly than the sheet rises, which would leave a gap under it.
        backgroundStyle={{ minHeight: height }}
        // gorhom's default makes the sheet one element, which hides its contents from VoiceOver.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        style={{ marginHorizontal: Math.max(0, (screen.width - COLUMN_WIDTH) / 2) }}
      >
        {filled && (
          <SheetBody
            {...body}
            modal={modal}
            onHeight={(measured) => {
              setHeight(measured || LIKELY_HEIGHT);
              onHeight?.(measured);
            }}
          />
        )}
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
  unseen: { opacity: 0 },
});
