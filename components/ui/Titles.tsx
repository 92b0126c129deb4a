import { View } from 'react-native';

import { GROWTH_LIMIT } from '@/constants/type';

import { layout, useIsNarrow } from './layout';
import { Text } from './Text';

interface Props {
  title?: string;
  eyebrow?: string;
  detail?: string;
  /** A tab's own name. */
  large?: boolean;
}

/** About two lines of characters. A longer name is set smaller, so that all of it shows. */
const FULL_SIZE_UP_TO = { narrow: 22, usual: 34 };

/** The words of a screen's or a sheet's header: small capitals, a heavy title, a muted detail. */
export function Titles({ title = '', eyebrow, detail, large }: Props) {
  const long = title.length > FULL_SIZE_UP_TO[useIsNarrow() ? 'narrow' : 'usual'];
  const size = long ? 'smallHeading' : 'heading';
  return (
    <View style={layout.fill}>
      {Boolean(eyebrow) && (
        <Text variant="capitals" tone="accent" numberOfLines={1}>
          {eyebrow}
        </Text>
      )}
      {title !== '' && (
        <Text
          role="heading"
          variant={large ? 'display' : size}
          numberOfLines={4}
          maxFontSizeMultiplier={GROWTH_LIMIT.title}
        >
          {title}
        </Text>
      )}
      {Boolean(detail) && (
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {detail}
        </Text>
      )}
    </View>
  );
}
