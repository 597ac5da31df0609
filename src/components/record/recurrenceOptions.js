import { RECURRENCE_INTERVALS_MONTHS, RECURRENCE_LABELS } from '../../../domain/recurrence';

export const RECURRENCE_OPTIONS = RECURRENCE_INTERVALS_MONTHS.map((intervalMonths) => ({
  value: intervalMonths,
  label: RECURRENCE_LABELS[intervalMonths],
}));
