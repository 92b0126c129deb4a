import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import attempt from 'lodash/attempt';

import { type Handover, JSON_TYPE } from './handover.types';

let picking = false;

export const handover: Handover = {
  async shareJson(name, text) {
    // On Android the other app may read the file after the sheet closes, so it stays until the next.
    const folder = new Directory(Paths.cache, 'outgoing');
    if (folder.exists) folder.delete();
    folder.create();
    const file = new File(folder, name);
    file.write(text);
    await shareAsync(file.uri, { mimeType: JSON_TYPE, UTI: 'public.json', dialogTitle: name });
  },

  async pick(read) {
    // A double tap must not ask for a second picker, which the system answers with an error.
    if (picking) return undefined;
    picking = true;
    // Any type, since mail and chat apps often relabel a JSON file.
    const picked = getDocumentAsync({ copyToCacheDirectory: true });
    const [asset] = (await picked.finally(() => (picking = false))).assets ?? [];
    if (!asset) return undefined;
    const copy = new File(asset.uri);
    try {
      return await read({ name: asset.name, size: copy.size, text: () => copy.text() });
    } finally {
      attempt(() => copy.delete());
    }
  },
};
