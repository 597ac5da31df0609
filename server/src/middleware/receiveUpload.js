import { randomUUID } from 'node:crypto';
import multer from 'multer';
import { DOCUMENT_LIMITS, DOCUMENT_MIMES } from '../../../domain/documents/documents.js';
import { ApiError, createFieldError } from '../errors.js';

// The sample size that file-type recommends.
const TYPE_SAMPLE_BYTES = 4100;
const FORM_LIMITS = {
  fileSize: DOCUMENT_LIMITS.maxSizeBytes,
  files: 1,
  fields: 10,
  fieldSize: 1000,
};

async function detectMime(sample) {
  const { fileTypeFromBuffer } = await import('file-type');
  const mime = (await fileTypeFromBuffer(sample))?.mime;
  if (!DOCUMENT_MIMES.includes(mime)) {
    const message = `Expected ${DOCUMENT_MIMES.join(', ')}; the content is ${mime ?? 'unknown'}`;
    throw new ApiError(415, 'unsupported_file_type', message);
  }
  return mime;
}

/** Passes `stream` through and fills `fileInfo`. Throws as soon as the first bytes show a wrong type. */
async function* inspectStream(stream, fileInfo) {
  const sampleChunks = [];
  // Multer drains the request after a refusal, so the stream has to outlive this iteration.
  for await (const chunk of stream.iterator({ destroyOnReturn: false })) {
    fileInfo.size += chunk.length;
    if (!fileInfo.mime) sampleChunks.push(chunk);
    if (fileInfo.size >= TYPE_SAMPLE_BYTES) {
      fileInfo.mime ??= await detectMime(Buffer.concat(sampleChunks));
    }
    yield chunk;
  }
  fileInfo.mime ??= await detectMime(Buffer.concat(sampleChunks));
}

/** A multer storage engine that keeps the file in `fileStore` until the response is sent. */
function createTemporaryStorage({ fileStore, logger }) {
  return {
    _handleFile(request, file, callback) {
      const storagePath = `${randomUUID()}.tmp`;
      const fileInfo = { path: fileStore.getPath(storagePath), size: 0, mime: null };
      const writing = fileStore.write(storagePath, inspectStream(file.stream, fileInfo));
      writing.then(() => callback(null, fileInfo), callback);
      request.res.once('close', async () => {
        file.stream.destroy();
        await Promise.allSettled([writing]);
        await fileStore.remove(storagePath).catch((error) => logger.error({ err: error }));
      });
    },
    _removeFile: (_request, _file, callback) => callback(null),
  };
}

function toUploadError(error) {
  if (error.code === 'LIMIT_FILE_SIZE') {
    return new ApiError(413, 'file_too_large', `file exceeds ${FORM_LIMITS.fileSize} bytes`);
  }
  // An error of a system call is the server's; any other one is a malformed form.
  if (error instanceof ApiError || error.syscall) return error;
  return createFieldError(error.field ?? 'body', error.message);
}

/** Parses a multipart form, and sets `request.file` to `{ path, mime, size, originalname }`. */
export function receiveUpload(context) {
  const parseForm = multer({
    storage: createTemporaryStorage(context),
    limits: FORM_LIMITS,
    defParamCharset: 'utf8',
  }).single('file');

  return (request, response, next) =>
    parseForm(request, response, (error) => {
      if (error) return next(toUploadError(error));
      return next(request.file ? undefined : createFieldError('file', 'Required'));
    });
}
