import { BackHandler } from 'react-native';

/** Takes the back button until the returned function is called. The latest taker wins. */
export function onBackButton(handler: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    handler();
    return true;
  });
  return () => subscription.remove();
}
