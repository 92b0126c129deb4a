import { Text } from 'react-native';

import { useTheme } from './ThemeProvider';

interface Props {
  text: string;
  /** The part that a search matched. */
  range?: { start: number; end: number };
}

/** Goes inside a `Text`, and takes its lettering. */
export function Stressed({ text, range }: Props) {
  const { colours } = useTheme();
  if (!range) return text;
  return (
    <>
      {text.slice(0, range.start)}
      <Text style={{ color: colours.accent, backgroundColor: colours.accentWash }}>
        {text.slice(range.start, range.end)}
      </Text>
      {text.slice(range.end)}
    </>
  );
}
