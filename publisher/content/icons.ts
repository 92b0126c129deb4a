import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';

import { quote } from '../problems';
import { suggester } from '../suggest';
import type { SourceRow } from '../tables/row';

const suggest = suggester(() => Object.keys(glyphs));

/** A row's icon, checked against the very font that the app draws with. */
export function iconOf(row: SourceRow) {
  const icon = row.optional('icon')?.replace(/^mdi[-:]/, '');
  if (icon && !Object.hasOwn(glyphs, icon)) {
    row.warn('icon', `There is no icon ${quote(icon)}, so a default is shown.${suggest(icon)}`);
  }
  return icon;
}
