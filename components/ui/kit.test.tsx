import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, StyleSheet } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { Text } from './Text';
import { TextField } from './TextField';
import { useKeyboardHeight } from './useKeyboardHeight';

it('keeps what is typed in a field while its value lags, and follows the value after', () => {
  render(<TextField label="Name" value="Cam" />);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Camp');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Camp');

  fireEvent(screen.getByLabelText('Name'), 'blur');
  screen.rerender(<TextField label="Name" value="Cave" />);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Cave');
});

it('measures the keyboard from the foot of the screen on both systems', () => {
  const wrapper = (props) => <SafeAreaProvider initialMetrics={initialWindowMetrics} {...props} />;
  const { result } = renderHook(useKeyboardHeight, { wrapper });
  const [when, height] = Platform.select({
    ios: ['Will', 300],
    android: ['Did', 300 - initialWindowMetrics.insets.bottom],
  });

  act(() => DeviceEventEmitter.emit(`keyboard${when}Show`, { endCoordinates: { height } }));
  expect(result.current).toBe(300);
  act(() => DeviceEventEmitter.emit(`keyboard${when}Hide`, { endCoordinates: { height: 0 } }));
  expect(result.current).toBe(0);
});

it('gives no line height to text that shrinks to fit', () => {
  render(<Text adjustsFontSizeToFit>In progress</Text>);
  expect(
    StyleSheet.flatten(screen.getByText('In progress').props.style).lineHeight,
  ).toBeUndefined();
});
