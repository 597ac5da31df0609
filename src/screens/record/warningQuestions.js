import { formatRecordTitle } from '../../../domain/formatting/records';
import { getEnergyWording } from '../../formatting/energyWording';

function describeReading({ odometer, date }, formatter) {
  return `${formatter.formatDistance(odometer)} on ${formatter.formatDate(date)}`;
}

function describeEconomy({ interval, usualEconomy }, formatter) {
  const { economy, energyType } = interval;
  const usualText = formatter.formatEconomyValue(usualEconomy, energyType);
  return `This gives ${formatter.formatEconomy(economy, energyType)}, and you usually get ${usualText}.`;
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
  probableMissedFill: (warning, { energyType }, formatter) => {
    const { fill } = getEnergyWording(energyType);
    return {
      title: `Did you miss a ${fill}?`,
      message: `${describeEconomy(warning, formatter)} If one wasn’t logged, turn on “I missed a ${fill}” to keep your average right.`,
    };
  },
  probableTypo: (warning, values, formatter) => ({
    title: 'Check the figures',
    message: `${describeEconomy(warning, formatter)} There may be a typo in the odometer or the quantity.`,
  }),
};

/** Words a warning of `listRecordWarnings` about `values` as a question for `askConfirmation`. */
export function toWarningQuestion(warning, values, formatter) {
  return {
    ...QUESTIONS[warning.type](warning, values, formatter),
    confirmLabel: 'Save anyway',
    cancelLabel: 'Go back',
  };
}
