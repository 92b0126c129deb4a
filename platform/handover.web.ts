import { getDocumentAsync } from 'expo-document-picker';

import { type Handover, JSON_TYPE } from './handover.types';

/** A browser does not say when it has finished reading a download. */
const DOWNLOAD_LIFE_MS = 60_000;

export const handover: Handover = {
  async shareJson(name, text) {
    const href = URL.createObjectURL(new Blob([text], { type: JSON_TYPE }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_LIFE_MS);
  },

  async pick(read) {
    const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
    if (!asset?.file) return undefined;
    URL.revokeObjectURL(asset.uri);
    return read(asset.file);
  },
};
