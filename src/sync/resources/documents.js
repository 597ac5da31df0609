import { documentEndpoints } from '../../api/documents';
import { documents } from '../../db/schema/documents';
import { defineResource } from './defineResource';

const document = defineResource({
  table: documents,
  endpoints: documentEndpoints,
  editableFields: ['kind', 'recordId', 'fileName'],
});

export const documentResources = { document };
