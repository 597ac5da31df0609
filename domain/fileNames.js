// 60 code points stay below the 255 bytes that file systems allow for a name.
const MAX_FILE_NAME_LENGTH = 60;

/** Returns `text` as one path segment that is valid on iOS, Android and Windows. */
export function toSafeFileName(text) {
  // expo-file-system leaves square brackets unescaped in a file URI, which Android then refuses.
  const name = text.replace(/[\p{Cc}\\/:*?"<>|%#[\]]/gu, '-').replace(/^[\s.]+|[\s.]+$/g, '');
  const [extension] = /\.[a-z0-9]{1,5}$/i.exec(name) ?? [''];
  const stem = [...name.slice(0, name.length - extension.length)];
  return (stem.slice(0, MAX_FILE_NAME_LENGTH - extension.length).join('') || 'file') + extension;
}
