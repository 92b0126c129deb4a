import { BottomSheetFlatList, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { useRef, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type FlatListProps } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { corner, space, stroke } from '@/constants/metrics';

import { layout, useIsNarrow } from '../layout';
import { RoundButton } from '../RoundButton';
import { useTheme } from '../ThemeProvider';
import { Titles } from '../Titles';

export interface SheetHeading {
  title: string;
  /** Small capitals above the title. */
  eyebrow?: string;
  /** A muted line under it. */
  detail?: string;
  /** A `Well` of the size that there is room for. */
  leading?: (size: 'md' | 'lg') => ReactNode;
  onClose: () => void;
}

export function SheetHeader({ title, eyebrow, detail, leading, onClose }: SheetHeading) {
  const { colours } = useTheme();
  const narrow = useIsNarrow();
  return (
    <>
      <View style={[styles.handle, { backgroundColor: colours.border }]} />
      <View style={styles.header}>
        {leading?.(narrow ? 'md' : 'lg')}
        <Titles title={title} eyebrow={eyebrow} detail={detail} />
        <RoundButton kind="raised" icon="close" label="Close" onPress={onClose} />
      </View>
    </>
  );
}

export function SheetGround({ style }: BottomSheetBackgroundProps) {
  const { colours, shadows } = useTheme();
  return (
    <View
      style={[style, styles.ground, { backgroundColor: colours.card, boxShadow: shadows.high }]}
    />
  );
}

/** `rise` runs from -1, closed, to 0, open. */
export function Scrim({ rise, onPress }: { rise: SharedValue<number>; onPress?: () => void }) {
  const { colours } = useTheme();
  // A browser follows the tap on the map that opened the sheet with a click, which lands here.
  const touched = useRef(false);
  const shown = useAnimatedStyle(() => ({ opacity: Math.min(1, rise.get() + 1) }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colours.scrim }, shown]}>
      {onPress && (
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPressIn={() => (touched.current = true)}
          onPress={() => touched.current && onPress()}
          style={layout.fill}
        />
      )}
    </Animated.View>
  );
}

type SheetListProps<Item> = Pick<
  FlatListProps<Item>,
  'data' | 'renderItem' | 'keyExtractor' | 'ListHeaderComponent'
>;

/** A long list as a sheet's only child. The sheet takes `scrolls={false}`. */
export function SheetList<Item>(props: SheetListProps<Item>) {
  return (
    <BottomSheetFlatList
      initialNumToRender={14}
      keyboardShouldPersistTaps="handled"
      style={sheetStyles.scroller}
      contentContainerStyle={styles.list}
      {...props}
    />
  );
}

export const sheetStyles = StyleSheet.create({
  /** As tall as its content, until the sheet has no more room. */
  scroller: { flex: -1, flexGrow: 0, flexShrink: 1, flexBasis: 'auto', overflow: 'scroll' },
});

const HANDLE_WIDTH = 40;

const styles = StyleSheet.create({
  handle: {
    alignSelf: 'center',
    width: HANDLE_WIDTH,
    height: stroke.bar,
    marginTop: space.sm,
    borderRadius: corner.pill,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.xl,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
  ground: { borderTopLeftRadius: corner.sheet, borderTopRightRadius: corner.sheet },
  list: { paddingHorizontal: space.xl, paddingVertical: space.xs },
});
