export const CONNECTOR_LABELS = {
  ccs: 'CCS',
  type2: 'Type 2',
  chademo: 'CHAdeMO',
  domestic: 'Domestic socket',
  mcs: 'MCS',
  other: 'Other',
};
export const CONNECTOR_TYPES = Object.keys(CONNECTOR_LABELS);
