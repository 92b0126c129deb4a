/** A live view of the found marks, so that one tick can redraw one pin instead of the map. */
export interface FoundMarks {
  has(markerId: string): boolean;
  ids(): readonly string[];
  subscribe(listener: (changedIds: readonly string[]) => void): () => void;
}
