import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_WIDTH, FLOATING_WIDTH, space } from '@/constants/metrics';

import { Appear } from '../Appear';
import { Banner, type BannerProps } from '../Banner';
import { layout, useTabBarCover } from '../layout';
import { useSurface } from '../surfaces';
import { useKeyboardHeight } from '../useKeyboardHeight';

export interface Toast extends Pick<
  BannerProps,
  'message' | 'detail' | 'icon' | 'tone' | 'action'
> {
  /** Short for an action named "Undo". */
  undo?: () => void;
}

export interface Clearance {
  /** More than the screen has room for sends a toast to its top. */
  bottom: number;
  right?: number;
}

interface Props {
  toast: Toast;
  clearance?: Clearance;
  onSpent: () => void;
}

export function ToastView({ toast, clearance, onSpent }: Props) {
  const top = useSafeAreaInsets().top + space.sm;
  const right = useSafeAreaFrame().width < COLUMN_WIDTH ? (clearance?.right ?? 0) : 0;
  const foot = Math.max(
    useTabBarCover(),
    useKeyboardHeight() + space.wider,
    clearance?.bottom ?? 0,
  );
  const { undo, action: named, ...words } = toast;
  const action = undo ? { label: 'Undo', onPress: undo } : named;
  const onPress = () => {
    onSpent();
    action?.onPress();
  };
  return (
    <View style={[styles.dock, layout.seeThrough, { top, right }]}>
      <Appear key={toast.message} testID="toast" style={styles.toast}>
        <Banner
          floating
          icon="checkmark-circle"
          {...words}
          action={action && { ...action, onPress }}
          style={useSurface('raised')}
        />
      </Appear>
      <View style={[styles.foot, { height: foot }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: 0,
    bottom: space.xs,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: space.lg,
  },
  toast: { width: '100%', maxWidth: FLOATING_WIDTH },
  foot: { flexShrink: 1 },
});
