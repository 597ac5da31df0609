import { createRequire } from 'node:module';

/** sharp is a package of the server only. */
export const sharp = createRequire(new URL('../../server/package.json', import.meta.url))('sharp');
