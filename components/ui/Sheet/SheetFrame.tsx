import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Easing, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_WIDTH, duration, space } from '@/constants/metrics';

import { layout, useFootGap, useKeyboardHeight } from '../layout';
import { Scrim, SheetGround, SheetHeader, sheetStyles, type SheetHeading } from './SheetParts';

export interface SheetProps extends SheetHeading {
  open: boolean;
  children: ReactNode;
  /** A change starts the content afresh, at its top, while the sheet stays up. */
  contentKey?: string;
  /** Stays in view under the scrolling content. */
  footer?: ReactNode;
  /** False leaves what lies behind usable. */
  modal?: boolean;
  /** False when the child is a `SheetList`, which scrolls by itself. */
  scrolls?: boolean;
  /** False while a drag could throw away something typed. */
  draggable?: boolean;
  /** The share of the screen's height that it may cover. */
  maxCover?: number;
  onHeight?: (height: number) => void;
}

const DRAG_SLOP: [number, number] = [-space.sm, space.sm];
const GLIDE = { duration: duration.normal, easing: Easing.out(Easing.cubic) };

export function SheetFrame({
  open,
  children,
  contentKey,
  footer,
  modal = true,
  scrolls = true,
  draggable = true,
  maxCover = 0.88,
  onHeight,
  onGone,
  ...heading
}: SheetProps & { onGone: () => void }) {
  const sheet = useRef<BottomSheet>(null);
  const rise = useSharedValue(-1);
  const [height, setHeight] = useState<number>();
  const screen = useSafeAreaFrame();
  const { top } = useSafeAreaInsets();
  const keyboard = useKeyboardHeight();
  const footGap = useFootGap();
  const maxHeight = Math.min(screen.height * maxCover, screen.height - top - keyboard - space.sm);

  // A timer, as gorhom reports nothing for a sheet that is closed before it has risen.
  const leave = useEffectEvent(onGone);
  useEffect(() => {
    if (open) {
      sheet.current?.snapToIndex(0);
      return;
    }
    Keyboard.dismiss();
    sheet.current?.close();
    const timer = setTimeout(() => leave(), GLIDE.duration);
    return () => clearTimeout(timer);
  }, [open]);

  return (
    <View
      accessibilityViewIsModal={modal}
      style={[StyleSheet.absoluteFill, open ? layout.seeThrough : styles.leaving]}
    >
      {modal && <Scrim rise={rise} onPress={open ? heading.onClose : undefined} />}
      <BottomSheet
        ref={sheet}
        // It is sized here, since gorhom's own sizing leaves out a fixed header and footer.
        enableDynamicSizing={false}
        snapPoints={[height ?? 1]}
        animatedIndex={rise}
        animationConfigs={GLIDE}
        topInset={top}
        // Sideways drags belong to the sliders and chip rows inside.
        activeOffsetY={DRAG_SLOP}
        failOffsetX={DRAG_SLOP}
        enablePanDownToClose={draggable}
        onClose={() => open && heading.onClose()}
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
        <View
          role="dialog"
          aria-label={heading.title}
          aria-modal={modal}
          // Or a phone would flatten it away, and VoiceOver's escape gesture with it.
          collapsable={false}
          onAccessibilityEscape={heading.onClose}
          onLayout={({ nativeEvent }) => {
            const measured = Math.ceil(nativeEvent.layout.height);
            setHeight(measured || undefined);
            onHeight?.(measured);
          }}
          style={[styles.body, { maxHeight, paddingBottom: footGap }]}
        >
          <SheetHeader {...heading} />
          {scrolls ? (
            <BottomSheetScrollView
              key={contentKey}
              keyboardShouldPersistTaps="handled"
              style={sheetStyles.scroller}
              contentContainerStyle={styles.content}
            >
              {children}
            </BottomSheetScrollView>
          ) : (
            children
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  leaving: { pointerEvents: 'none' },
  body: { position: 'absolute', top: 0, left: 0, right: 0 },
  content: { gap: space.md, paddingHorizontal: space.xl, paddingBottom: space.sm },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingTop: space.sm,
    paddingBottom: space.xs,
  },
});
