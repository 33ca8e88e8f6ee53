/** The text of all the files that the app keeps on this phone. */
export const storedText = (page) =>
  page.evaluate(async () => {
    const resultOf = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const disk = await resultOf(indexedDB.open('tilia'));
    return (await resultOf(disk.transaction('files').objectStore('files').getAll())).join();
  });
