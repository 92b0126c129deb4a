import { createContext } from 'react';
import type { TextStyle } from 'react-native';

import { face, type Lettering } from '@/constants/type';

/** Lore is set as ink on parchment, and guidance like the rest of the interface. */
export const SETTINGS = {
  lore: {
    body: 'lore',
    headings: ['loreTitle', 'loreHeading', 'lore'],
    faces: [
      [face.lore, face.loreItalic],
      [face.loreBold, face.loreBoldItalic],
    ],
    ink: 'ink',
    boldInk: 'ink',
    faded: 'fadedInk',
    line: 'parchmentEdge',
    gap: 'lg',
  },
  guidance: {
    body: 'body',
    headings: ['heading', 'label', 'strong'],
    faces: [
      [face.regular, face.italic],
      [face.bold, face.boldItalic],
    ],
    ink: 'muted',
    boldInk: 'text',
    faded: 'muted',
    line: 'border',
    gap: 'sm',
  },
} as const;

export type Setting = keyof typeof SETTINGS;

/** How the words at some place in a text are set. Each element amends it for those inside it. */
export interface Voice {
  setting: (typeof SETTINGS)[Setting];
  lettering?: Lettering;
  align?: TextStyle['textAlign'];
  bold?: boolean;
  italic?: boolean;
}

export const VoiceContext = createContext<Voice>({ setting: SETTINGS.guidance });

export function familyOf({ setting, bold, italic }: Voice): TextStyle {
  return { fontFamily: setting.faces[bold ? 1 : 0][italic ? 1 : 0] };
}
