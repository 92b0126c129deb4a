export const JSON_TYPE = 'application/json';

export interface PickedFile {
  name: string;
  /** In bytes, and known before anything is read. */
  size: number;
  text(): Promise<string>;
}

/** Files that pass between the app and the player. Neither way needs a permission. */
export interface Handover {
  /** Opens the share sheet, or in a browser downloads. No system says whether the file was kept. */
  shareJson(name: string, text: string): Promise<void>;
  /** Opens the file picker, and lends the chosen file to `read`. Undefined if none is chosen. */
  pick<Result>(read: (file: PickedFile) => Promise<Result>): Promise<Result | undefined>;
}
