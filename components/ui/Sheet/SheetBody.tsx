import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import clamp from 'lodash/clamp';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { space, stroke } from '@/constants/metrics';
import { GROWTH_LIMIT } from '@/constants/type';
import { takeFocus } from '@/platform/keyboardFocus';

import { useFootGap } from '../layout';
import { useTheme } from '../ThemeProvider';
import { useKeyboardHeight } from '../useKeyboardHeight';
import { SheetHeader, sheetStyles, type SheetHeading } from './SheetParts';

export interface SheetBodyProps extends SheetHeading {
  children?: ReactNode;
  /** A change starts the content afresh, at its top, while the sheet stays up. */
  contentKey?: string;
  /** Stays in view under the scrolling content. */
  footer?: ReactNode;
  /** False leaves what lies behind usable. */
  modal?: boolean;
  /** False when the child is a `SheetList`, which scrolls by itself. */
  scrolls?: boolean;
  /** The share of the screen's height that it may cover. Large text gets more. */
  maxCover?: number;
  onHeight?: (height: number) => void;
}

export function SheetBody({
  children,
  contentKey,
  footer,
  modal,
  scrolls = true,
  maxCover = 0.88,
  onHeight,
  ...heading
}: SheetBodyProps) {
  const { colours } = useTheme();
  const screen = useSafeAreaFrame();
  const { top } = useSafeAreaInsets();
  const keyboard = useKeyboardHeight();
  const footGap = useFootGap();
  const cover = maxCover * clamp(useWindowDimensions().fontScale, 1, GROWTH_LIMIT.title);
  const maxHeight = Math.min(screen.height * cover, screen.height - top - keyboard - space.sm);
  // Lines mark the edges behind which the content scrolls.
  const [overflows, setOverflows] = useState(false);
  const edge = <View style={[styles.edge, overflows && { backgroundColor: colours.border }]} />;
  const dialog = useRef<View>(null);
  useEffect(() => takeFocus(dialog.current, Boolean(modal)), [modal]);
  return (
    <View
      ref={dialog}
      role="dialog"
      aria-label={heading.title}
      aria-modal={modal}
      // Or a phone would flatten it away, and VoiceOver's escape gesture with it.
      collapsable={false}
      onAccessibilityEscape={heading.onClose}
      onLayout={({ nativeEvent }) => {
        const height = Math.ceil(nativeEvent.layout.height);
        setOverflows(height >= Math.floor(maxHeight));
        onHeight?.(height);
      }}
      style={[styles.body, { maxHeight, paddingBottom: footGap }]}
    >
      <SheetHeader {...heading} />
      {edge}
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
      {footer && edge}
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { position: 'absolute', top: 0, left: 0, right: 0 },
  edge: { height: stroke.thin },
  content: { gap: space.md, paddingHorizontal: space.xl, paddingVertical: space.sm },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingTop: space.sm,
    paddingBottom: space.xs,
  },
});
