import type { Page } from '@playwright/test';

/** The paths that the app keeps in a folder of its storage. */
export const storedFiles = (page: Page, folder: string) =>
  page.evaluate(async (prefix) => {
    const resultOf = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await resultOf(indexedDB.open('wildmark-files'));
    const paths = await resultOf(database.transaction('files').objectStore('files').getAllKeys());
    database.close();
    return paths.map(String).filter((path) => path.startsWith(prefix));
  }, `${folder}/`);
