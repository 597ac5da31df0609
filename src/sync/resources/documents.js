import { documentEndpoints } from '../../api/documents';
import { documents } from '../../db/schema/documents';
import { defineResource } from './defineResource';

const document = defineResource({
  table: documents,
  endpoints: documentEndpoints,
  creationFields: ['vehicleId'],
  editableFields: ['kind', 'recordId', 'fileName'],
});

export const documentResources = { document };
