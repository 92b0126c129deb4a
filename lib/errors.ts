/** Each way that getting content can fail, in the words that the player reads. */
const EXPLANATIONS = {
  noHost:
    'This build has no content server. Set EXPO_PUBLIC_MANIFEST_URL to its manifest’s address and build again.',
  insecure: 'A browser can check and keep game data only on an https:// or localhost address.',
  unreachable: 'The content server could not be reached.',
  timeout: 'The content server stopped answering.',
  refused: 'The content server answered with an error.',
  notContent: 'The network sent a web page instead of game data. It may want you to sign in.',
  badManifest: 'The update is described wrongly on the server.',
  interrupted: 'The download was cut off.',
  badHash: 'The download does not match its checksum.',
  badZip: 'The download could not be unpacked.',
  badShape: 'The new game data has a mistake in it.',
  tooLarge: 'The update is larger than this app accepts.',
  newerFormat: 'This game data needs a newer version of Wildmark. Update the app to get it.',
  diskFull: 'There is not enough free space on this device.',
  storage: 'The game data could not be saved on this device.',
} as const;

export type ContentErrorCode = keyof typeof EXPLANATIONS;

/** `code` is for the program, `message` for the player, and `cause` for whoever debugs it. */
export class ContentError extends Error {
  readonly code: ContentErrorCode;
  readonly detail?: string;

  constructor(code: ContentErrorCode, more: { detail?: string; cause?: unknown } = {}) {
    super([EXPLANATIONS[code], more.detail].filter(Boolean).join(' '), { cause: more.cause });
    this.name = 'ContentError';
    this.code = code;
    this.detail = more.detail;
  }
}

export const hasCode = (error: unknown, ...codes: ContentErrorCode[]) =>
  error instanceof ContentError && codes.includes(error.code);

/** Android, iOS and browsers each name a full disk only in the error's text. */
export const isDiskFull = (error: unknown) =>
  /ENOSPC|(no|of|enough) space|is full|quota/i.test(String(error));

/** For work in which whatever was not explained on the spot can only be the storage's fault. */
export function asContentError(cause: unknown): ContentError {
  if (cause instanceof ContentError) return cause;
  return new ContentError(isDiskFull(cause) ? 'diskFull' : 'storage', { cause });
}
