const toBytes = (content) =>
  typeof content === 'string' ? new TextEncoder().encode(content) : content;

function chooseBrowserFile(mimeTypes) {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = mimeTypes.join(',');
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

function downloadInBrowser({ bytes, fileName, mime }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mime }));
  link.download = fileName;
  link.click();
}

/**
 * Stands in for the files adapter. In a browser it opens a file chooser and downloads what is shared.
 * In a test, `queuePickedFile` supplies the next pick and `sharedFiles` lists what was shared.
 */
export function createFilesStandIn() {
  const isBrowser = typeof document !== 'undefined';
  const bytesByUri = new Map();
  const queuedFiles = [];
  const sharedFiles = [];

  async function readBytes(uri) {
    return bytesByUri.get(uri) ?? new Uint8Array(await (await fetch(uri)).arrayBuffer());
  }

  async function shareBytes({ content, fileName, mime }) {
    const sharedFile = { bytes: toBytes(content), fileName, mime };
    sharedFiles.push(sharedFile);
    if (isBrowser) downloadInBrowser(sharedFile);
  }

  return {
    sharedFiles,
    readBytes,
    shareBytes,

    queuePickedFile({ name, content, mime = null }) {
      const uri = `memory://${bytesByUri.size}`;
      bytesByUri.set(uri, toBytes(content));
      queuedFiles.push({ uri, name, mime, sizeBytes: bytesByUri.get(uri).length });
    },

    async pickDocument({ mimeTypes }) {
      if (queuedFiles.length > 0) return queuedFiles.shift();
      const file = isBrowser ? await chooseBrowserFile(mimeTypes) : null;
      if (!file) return null;
      const { name, type, size } = file;
      return { uri: URL.createObjectURL(file), name, mime: type || null, sizeBytes: size };
    },

    async shareChunks({ chunks, fileName, mime }) {
      const content = new Uint8Array(await new Blob(chunks).arrayBuffer());
      await shareBytes({ content, fileName, mime });
    },

    async shareFile({ uri, fileName, mime }) {
      await shareBytes({ content: await readBytes(uri), fileName, mime });
    },
  };
}
