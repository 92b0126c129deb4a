import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** How much of the screen's foot the keyboard covers. */
export function useKeyboardHeight(): number {
  const { bottom } = useSafeAreaInsets();
  const [height, setHeight] = useState(
    () => (Keyboard.isVisible() && Keyboard.metrics()?.height) || 0,
  );
  useEffect(() => {
    // Only iOS says so beforehand.
    const when = Platform.OS === 'ios' ? 'Will' : 'Did';
    const listeners = [
      Keyboard.addListener(`keyboard${when}Show`, (event) =>
        setHeight(event.endCoordinates.height),
      ),
      Keyboard.addListener(`keyboard${when}Hide`, () => setHeight(0)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  // Android leaves out the navigation bar, on which the keyboard stands.
  return Platform.OS === 'android' && height > 0 ? height + bottom : height;
}
