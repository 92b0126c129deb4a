import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import attempt from 'lodash/attempt';

import { type Handover, JSON_TYPE } from './handover.types';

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
    // Any type, since mail and chat apps often relabel a JSON file.
    const [asset] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? [];
    if (!asset) return undefined;
    const copy = new File(asset.uri);
    try {
      return await read({ name: asset.name, size: copy.size, text: () => copy.text() });
    } finally {
      attempt(() => copy.delete());
    }
  },
};
