import type { ViewStyle } from 'react-native';

/** Lets a view move without being painted again, as every view on a phone already does. */
export const ownLayer: ViewStyle = {};
