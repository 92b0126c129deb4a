import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { space } from '@/constants/metrics';

import { Appear } from './Appear';
import { Banner, type BannerProps } from './Banner';
import { layout, useKeyboardHeight, useTabBarCover } from './layout';

interface Toast extends Pick<BannerProps, 'message' | 'detail' | 'icon' | 'tone' | 'action'> {
  /** Short for an action named "Undo". */
  undo?: () => void;
}

const SHOWN_MS = 6000;

const ToastContext = createContext<(toast?: Toast) => void>(() => {});

/** Shows a passing notice in place of the last one. Called with nothing, it takes that away. */
export const useToast = () => use(ToastContext);

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast>();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(undefined), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <ToastView toast={toast} onSpent={() => setToast(undefined)} />}
    </ToastContext>
  );
}

function ToastView({ toast, onSpent }: { toast: Toast; onSpent: () => void }) {
  const bottom = Math.max(useTabBarCover(), useKeyboardHeight() + space.wider) + space.xs;
  const { undo, action: named, ...words } = toast;
  const action = undo ? { label: 'Undo', onPress: undo } : named;
  const onPress = () => {
    onSpent();
    action?.onPress();
  };
  return (
    <Appear
      key={toast.message}
      style={[styles.toast, layout.column, layout.seeThrough, { bottom }]}
    >
      <Banner
        floating
        icon="checkmark-circle"
        {...words}
        action={action && { ...action, onPress }}
      />
    </Appear>
  );
}

const styles = StyleSheet.create({
  toast: { position: 'absolute', paddingHorizontal: space.lg },
});
