// In a browser an animated view costs several times what a plain element does, to mount and to move.
import { useState, type HTMLAttributes } from 'react';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';

import type { SteadyProps } from './Steady.types';

export function useSteadiness(zoom: SharedValue<number>, fullZoom: number) {
  const [elements] = useState(() => new Set<HTMLElement>());
  const resize = (some: Iterable<HTMLElement>) => {
    const transform = `scale(${2 ** (fullZoom - zoom.get())})`;
    for (const { style } of some) style.transform = transform;
  };
  useAnimatedReaction(
    () => zoom.get(),
    () => resize(elements),
  );
  return (element: HTMLDivElement) => {
    elements.add(element);
    resize([element]);
    return () => void elements.delete(element);
  };
}

type Props = SteadyProps<ReturnType<typeof useSteadiness>>;

// Not a <button>, which takes four times as long to restyle in a pinch.
function roleOf(button: Props['button']): HTMLAttributes<HTMLElement> {
  if (!button) return { 'aria-hidden': true };
  const { label, hint, selected, onActivate, onReach } = button;
  return {
    role: 'button',
    tabIndex: 0,
    'aria-label': label,
    'aria-current': selected || undefined,
    'aria-roledescription': hint && `${hint}, button`,
    onKeyDown: ({ key }) => (key === 'Enter' || key === ' ') && onActivate(),
    // A screen reader's click, which no pointer made, has no count.
    onClick: ({ detail }) => detail === 0 && onActivate(),
    onFocus: ({ target }) => target.matches(':focus-visible') && onReach(),
  };
}

export function Steady({
  steadiness,
  x,
  y,
  box,
  opacity,
  zIndex,
  testID,
  button,
  children,
}: Props) {
  const { width, height, anchor } = box;
  return (
    <div
      ref={steadiness}
      data-testid={testID}
      {...roleOf(button)}
      style={{
        position: 'absolute',
        left: x - anchor.x,
        top: y - anchor.y,
        width,
        height,
        opacity,
        zIndex,
        pointerEvents: button ? 'auto' : 'none',
        cursor: 'pointer',
        transformOrigin: `${anchor.x}px ${anchor.y}px`,
      }}
    >
      {children}
    </div>
  );
}
