import type { StyleProp, ViewStyle } from 'react-native';

import { Badge, knownGlyph, Track, useTheme, Well } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { hueFor } from '@/lib/palette';
import type { QuestProgress, QuestState } from '@/lib/quests';
import type { Quest } from '@/lib/schema';

export const STATE_TONES: Record<QuestState, Tone> = {
  'Not started': 'muted',
  'In progress': 'accent',
  Completed: 'done',
};

export function QuestWell({ quest }: { quest: Quest }) {
  return <Well glyph={knownGlyph(quest.icon, 'flag-variant')} colour={hueFor(quest.sort)} />;
}

export function QuestCount({ progress: { state, done, total } }: { progress: QuestProgress }) {
  return <Badge label={`${done}/${total}`} tone={STATE_TONES[state]} />;
}

interface TrackProps {
  progress: QuestProgress;
  style?: StyleProp<ViewStyle>;
}

export function QuestTrack({ progress: { state, done, total }, style }: TrackProps) {
  const { colours } = useTheme();
  const colour = state === 'Completed' ? colours.done : undefined;
  return <Track done={done} total={total} colour={colour} style={style} />;
}
