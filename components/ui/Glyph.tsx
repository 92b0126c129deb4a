import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { TextStyle } from 'react-native';

import { FontIcon } from './FontIcon';

const { glyphMap } = MaterialCommunityIcons;

type GlyphName = keyof typeof glyphMap;

const DEFAULT_GLYPH = 'star-four-points';

const isGlyph = (name: string): name is GlyphName => Object.hasOwn(glyphMap, name);

/** Content names its icons freely, so an unknown name gets a default. */
export function knownGlyph(name = '', fallback: GlyphName = DEFAULT_GLYPH): GlyphName {
  return isGlyph(name) ? name : fallback;
}

interface Props {
  name?: string;
  size: number;
  colour: string;
  style?: TextStyle;
}

/** An icon that the content names: a category's or a quest's. */
export function Glyph({ name, ...look }: Props) {
  return <FontIcon set={MaterialCommunityIcons} name={knownGlyph(name)} {...look} />;
}
