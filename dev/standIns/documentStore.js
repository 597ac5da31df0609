/** The Cache API outlives a reload, as the phone's files outlive a restart. */
function createBrowserStorage() {
  const openCache = () => caches.open('documents');
  return {
    get: async (path) => (await (await openCache()).match(path))?.blob(),
    set: async (path, blob) => (await openCache()).put(path, new Response(blob)),
    delete: async (path) => (await openCache()).delete(path),
    keys: async () => (await (await openCache()).keys()).map(({ url }) => new URL(url).pathname),
  };
}

export function createDocumentStoreStandIn() {
  const storage = typeof caches === 'undefined' ? new Map() : createBrowserStorage();
  const getPath = (directoryName, name) => `/${directoryName}/${name}`;

  return {
    async write(directoryName, name, bytes) {
      await storage.set(getPath(directoryName, name), new Blob([bytes]));
    },

    async findUri(directoryName, name) {
      const blob = await storage.get(getPath(directoryName, name));
      return blob ? URL.createObjectURL(blob) : null;
    },

    async listNames(directoryName) {
      const prefix = getPath(directoryName, '');
      const paths = [...(await storage.keys())].filter((path) => path.startsWith(prefix));
      return paths.map((path) => path.slice(prefix.length));
    },

    async remove(directoryName, name) {
      await storage.delete(getPath(directoryName, name));
    },

    createFormPart: async (uri) => (await fetch(uri)).blob(),
  };
}
