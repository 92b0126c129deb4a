import maxBy from 'lodash/maxBy';
import without from 'lodash/without';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AlwaysDark } from '../ThemeProvider';
import { ToastView, type Clearance, type Toast } from './ToastView';

const SHOWN_MS = 6000;

const ToastContext = createContext<(toast?: Toast) => void>(() => {});
const ClearanceContext = createContext<(change: (all: Clearance[]) => Clearance[]) => void>(
  () => {},
);

/** Shows a passing notice in place of the last one. Called with nothing, it takes that away. */
export const useToast = () => use(ToastContext);

/** While `active`, keeps toasts off the controls at the screen's foot and right. */
export function useToastClearance(active: boolean, { bottom, right }: Clearance) {
  const change = use(ClearanceContext);
  useEffect(() => {
    if (!active) return;
    const clearance = { bottom, right };
    change((all) => [...all, clearance]);
    return () => change((all) => without(all, clearance));
  }, [change, active, bottom, right]);
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast>();
  const [clearances, setClearances] = useState<Clearance[]>([]);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(undefined), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      <ClearanceContext value={setClearances}>{children}</ClearanceContext>
      {toast && (
        <AlwaysDark>
          <ToastView
            toast={toast}
            clearance={maxBy(clearances, 'bottom')}
            onSpent={() => setToast(undefined)}
          />
        </AlwaysDark>
      )}
    </ToastContext>
  );
}
