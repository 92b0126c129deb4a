import type { Page } from '@playwright/test';

/** The paths that the app keeps in a folder of its storage. */
export const storedFiles = (page: Page, folder: string) =>
  page.evaluate(async (prefix) => {
    const resultOf = (request: IDBRequest) =>
      new Promise<any>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await resultOf(indexedDB.open('wildmark-files'));
    const paths = await resultOf(database.transaction('files').objectStore('files').getAllKeys());
    database.close();
    return paths.filter((path: string) => path.startsWith(prefix)) as string[];
  }, `${folder}/`);
