import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { toSafeFileName } from '../../domain/fileNames.js';

/**
 * The share sheet shows a file under its own name, so each shared file is written to a cache
 * directory. Android's receiving app may read it after the sheet has closed, so it is deleted at
 * the next share, not at the end of this one.
 */
function prepareSharedFile(fileName) {
  const directory = new Directory(Paths.cache, 'shared-files');
  if (directory.exists) directory.delete();
  directory.create();
  return new File(directory, toSafeFileName(fileName));
}

export function createFilesAdapter() {
  return {
    /** Resolves to `{ uri, name, mime, sizeBytes }`, or to null when the user cancels. */
    async pickDocument({ mimeTypes }) {
      const { canceled, assets } = await getDocumentAsync({ type: mimeTypes });
      if (canceled) return null;
      const [{ uri, name, mimeType, size }] = assets;
      // Android's document providers need not report a size or a type.
      return { uri, name, mime: mimeType ?? null, sizeBytes: size ?? new File(uri).size };
    },

    readBytes(uri) {
      return new File(uri).bytes();
    },

    /** Shares `content`: a Uint8Array, or a string written as UTF-8. */
    async shareBytes({ content, fileName, mime }) {
      const file = prepareSharedFile(fileName);
      file.create();
      file.write(content);
      await shareAsync(file.uri, { mimeType: mime, dialogTitle: fileName });
    },

    /** Shares the concatenation of the Uint8Array `chunks` without building it in memory. */
    async shareChunks({ chunks, fileName, mime }) {
      const file = prepareSharedFile(fileName);
      file.create();
      const handle = file.open(FileMode.WriteOnly);
      try {
        chunks.forEach((chunk) => handle.writeBytes(chunk));
      } finally {
        handle.close();
      }
      await shareAsync(file.uri, { mimeType: mime, dialogTitle: fileName });
    },

    async shareFile({ uri, fileName, mime }) {
      const file = prepareSharedFile(fileName);
      await new File(uri).copy(file);
      await shareAsync(file.uri, { mimeType: mime, dialogTitle: fileName });
    },
  };
}
