import { formatRecordTitle, joinDetails } from '../../../domain/formatting/records';
import { getVehicleName } from '../../../domain/vehicles';
import { formatTripDistance } from '../../formatting/trips';

const RESOURCE_NOUNS = {
  user: 'settings',
  vehicle: 'vehicle',
  record: 'record',
  recurringExpense: 'recurring expense',
  tripSummary: 'trip',
  reminder: 'reminder',
  part: 'part',
  document: 'document',
};

const OPERATION_PREFIXES = { create: 'New', update: 'Edited', delete: 'Deleted' };

const hasValue = (value) => value !== null && value !== undefined;

function describeName(resource, entity, formatter) {
  if (resource === 'record' && entity.kind) return formatRecordTitle(entity, formatter);
  if (resource === 'vehicle' && entity.make && entity.model) return getVehicleName(entity);
  return entity.title ?? entity.fileName;
}

/** Returns the `title` and the `values` under which an edit appears in the "Not saved" list. */
export function describeRejectedEdit({ resource, operation, entity, payload }, formatter) {
  const values = { ...entity, ...payload };
  return {
    title: `${OPERATION_PREFIXES[operation]} ${RESOURCE_NOUNS[resource]}`,
    values: joinDetails(
      describeName(resource, values, formatter),
      values.date && formatter.formatDate(values.date),
      hasValue(values.amountMinor) && formatter.formatMoney(values.amountMinor, values.currency),
      hasValue(values.odometer) && formatter.formatDistance(values.odometer),
      hasValue(values.distanceKm) && formatTripDistance(values.distanceKm, formatter),
      values.vendor,
      values.notes,
    ),
  };
}
