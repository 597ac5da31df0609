import { Directory, File, Paths } from 'expo-file-system';

// Not the cache directory, which the system may purge before an upload or an offline use.
const getDirectory = (directoryName) => new Directory(Paths.document, 'documents', directoryName);
const getFile = (directoryName, name) => new File(getDirectory(directoryName), name);

/** Keeps files by `name` in one directory an account. */
export function createDocumentStoreAdapter() {
  return {
    /** Renames a complete file into place, so that an interrupted write leaves no partial one. */
    async write(directoryName, name, bytes) {
      const partialFile = getFile(directoryName, `${name}.partial`);
      partialFile.create({ intermediates: true, overwrite: true });
      partialFile.write(bytes);
      partialFile.moveSync(getFile(directoryName, name), { overwrite: true });
    },

    /** The URI is not stable: iOS moves the app's container at each update. */
    async findUri(directoryName, name) {
      const file = getFile(directoryName, name);
      return file.exists ? file.uri : null;
    },

    async listNames(directoryName) {
      const directory = getDirectory(directoryName);
      return directory.exists ? directory.list().map(({ name }) => name) : [];
    },

    async remove(directoryName, name) {
      const file = getFile(directoryName, name);
      if (file.exists) file.delete();
    },

    /** Returns the FormData value with which React Native reads the file natively. */
    createFormPart: async (uri, mime) => ({ uri, name: 'document', type: mime }),
  };
}
