import { formatRecordTitle } from '../../../domain/formatting/records';
import { askConfirmation } from '../../feedback/confirmation';
import { getEnergyWording } from '../../formatting/energyWording';

function describeReading({ odometer, date }, formatter) {
  return `${formatter.formatDistance(odometer)} on ${formatter.formatDate(date)}`;
}

function describeEconomy({ interval, usualEconomy }, formatter) {
  const { economy, energyType } = interval;
  const usualText = formatter.formatEconomyValue(usualEconomy, energyType);
  return `This gives ${formatter.formatEconomy(economy, energyType)}, and you usually get ${usualText}.`;
}

function createFiguresQuestion(warning, values, formatter) {
  return {
    title: 'Check the figures',
    message: `${describeEconomy(warning, formatter)} There may be a typo in the odometer or the quantity.`,
  };
}

const QUESTIONS = {
  duplicate: ({ record }, values, formatter) => ({
    title: 'Already logged?',
    message: `“${formatRecordTitle(record, formatter)}” has the same date and figures.`,
  }),
  belowPrevious: ({ reading }, { odometer }, formatter) => ({
    title: 'Check the odometer',
    message: `${formatter.formatDistance(odometer)} is lower than the earlier reading of ${describeReading(reading, formatter)}.`,
  }),
  aboveLater: ({ reading }, { odometer }, formatter) => ({
    title: 'Check the odometer',
    message: `${formatter.formatDistance(odometer)} is higher than the later reading of ${describeReading(reading, formatter)}.`,
  }),
  farAbovePrevious: ({ reading }, { odometer }, formatter) => ({
    title: 'Check the odometer',
    message: `That is ${formatter.formatDistance(odometer - reading.odometer)} more than the last reading of ${describeReading(reading, formatter)}. Is there a digit too many?`,
  }),
  // Reached once the user has denied missing a fill.
  probableMissedFill: createFiguresQuestion,
  probableTypo: createFiguresQuestion,
};

function askAboutMissedFill(warning, { energyType }, formatter) {
  return askConfirmation({
    title: `Did you miss a ${getEnergyWording(energyType).fill}?`,
    message: `${describeEconomy(warning, formatter)} If one wasn’t logged, this figure is left out of your average.`,
    confirmLabel: 'Yes, I did',
    cancelLabel: 'No',
  });
}

/**
 * Asks about each of the `warnings` of `listRecordWarnings`. Resolves to the `values` to save, which
 * an answer can amend, or to null when the user goes back to the form.
 */
export async function confirmWarnings(warnings, values, formatter) {
  let confirmedValues = values;
  for (const warning of warnings) {
    const isMissedFill = warning.type === 'probableMissedFill';
    if (isMissedFill && (await askAboutMissedFill(warning, values, formatter))) {
      confirmedValues = { ...values, missedFill: true };
      continue;
    }
    const question = QUESTIONS[warning.type](warning, values, formatter);
    const labels = { confirmLabel: 'Save anyway', cancelLabel: 'Go back' };
    if (!(await askConfirmation({ ...question, ...labels }))) return null;
  }
  return confirmedValues;
}
