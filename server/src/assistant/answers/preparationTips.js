import { isWithinTopic } from '../question/topics.js';

// By topic, the narrowest first. General advice only: the manufacturer's handbook has the values.
const TIPS = {
  engineOil: [
    'Check the oil grade and quantity in the handbook.',
    'Ask for a new oil filter and drain plug washer too.',
  ],
  inspection: [
    'Bring the registration document.',
    'Check the lights, tyre tread, wipers, washer fluid and horn first.',
    'Leave time for a repair and a retest before the deadline.',
  ],
  insurance: [
    'Compare quotes a few weeks ahead, and check the notice period.',
    'Have the registration document and your yearly distance at hand.',
  ],
  tax: ['Have the registration document at hand, and check the payment date.'],
  tyres: [
    'Note the size, load and speed rating on the sidewall.',
    'Replace both tyres of an axle, and ask for an alignment check.',
  ],
  brakes: [
    'Ask for the discs to be measured along with the pads.',
    'Mention any squeal, vibration or pull when braking.',
  ],
  brakeFluid: ['Check the fluid specification on the reservoir cap.'],
  timingBelt: [
    'Book ahead: the job takes several hours.',
    'Ask whether the quote includes the tensioner and water pump.',
  ],
  battery: ['Note the capacity and type on the current battery’s label.'],
  driveChain: ['Have the sprockets replaced with the chain.'],
  maintenance: [
    'Book ahead and ask for a written quote.',
    'Bring the service book, and list any noise or warning light.',
  ],
};

const GENERAL_TIPS = ['Book or pay a little ahead, and keep the receipt for the logbook.'];

export function listPreparationTips(topics) {
  const tipTopic = Object.keys(TIPS).find((key) =>
    topics.some((topic) => isWithinTopic(topic, key)),
  );
  return TIPS[tipTopic] ?? GENERAL_TIPS;
}
