import { writeFileSync } from 'node:fs';
import { routes } from '../routes/index.js';
import { createOpenApiDocument } from './createOpenApiDocument.js';

const outputUrl = new URL('../../openapi.json', import.meta.url);

writeFileSync(outputUrl, `${JSON.stringify(createOpenApiDocument(routes), null, 2)}\n`);
