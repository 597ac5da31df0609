import { DISTANCE, GROUP, MONEY, RANK, TIME_RATE } from './features.js';

// features.js says when a rule passes. The first one that does decides, so the specific ones come
// first. A test checks that each `example` reaches its rule.

const DUE = ['due', 'next'];

const defineRule = (intent, example, all, none = []) => ({
  intent,
  example,
  all,
  none: none.flat(),
});

export const INTENT_RULES = [
  defineRule('unsupported', 'Why is it so loud?', [['unsupported']]),
  defineRule('specification', 'What is the VIN?', [['specification']], [MONEY]),
  defineRule('specification', 'How old is it?', [['age']], [MONEY, 'subject']),
  defineRule('document', 'Show my documents', [['document']], [MONEY, DUE, 'prepare']),
  defineRule('detail', 'What is the tyre size?', [['detail']], [MONEY]),

  defineRule('prepare', 'How do I prepare?', [['prepare']]),
  defineRule('prepare', 'Cost of the next service', [DUE, MONEY]),
  defineRule('prepare', 'How much will the next be?', [DUE, ['howMuch'], ['future']]),
  defineRule('forecast', 'What will I spend?', [['future'], [...MONEY, 'drive']]),
  defineRule('condition', 'How long will the tyres last?', [['lifetime']]),
  defineRule('due', 'What is due?', [[...DUE, 'should', 'future']], [MONEY, 'last', 'condition']),
  defineRule('due', 'What does it need?', [['need']], [MONEY, 'last', 'condition', 'howMuch']),
  defineRule('due', 'Oil change interval', [['interval'], ['otherTopic']], ['average', 'past']),

  defineRule('costPerDistance', 'Cost per km', [['perDistance', 'perHundred'], MONEY]),
  defineRule('economy', 'Consumption', [['economy', 'perHundred', 'range']]),
  defineRule('economy', 'How far on a tank?', [['perTank'], DISTANCE]),
  defineRule(
    'economy',
    'How much does it use?',
    [['use'], ['present', 'perDistance', 'average', 'whichVehicle']],
    [MONEY, TIME_RATE, 'otherTopic', 'period'],
  ),
  defineRule('economy', 'Best tank', [['best', 'worst'], ['fill']], [MONEY]),
  defineRule('costPerDistance', 'How much per km?', [['perDistance']]),

  defineRule('price', 'How much per litre?', [['perQuantity']]),
  defineRule(
    'price',
    'Petrol price',
    [['price'], ['fuelTopic']],
    ['otherTopic', 'last', 'perTank'],
  ),
  defineRule(
    'price',
    'Cheapest petrol',
    [['fuelTopic'], ['cheapest', 'dearest', 'costlier']],
    ['otherTopic', 'fill', 'byMonth', 'byYear', 'whichVehicle'],
  ),
  defineRule(
    'price',
    'Cheapest station',
    [
      ['cheapest', 'costlier'],
      ['byVendor', 'where'],
    ],
    ['otherTopic'],
  ),

  defineRule('trips', 'Business km', [['trip', 'business', 'personal']], [MONEY]),
  defineRule('frequency', 'How often do I fill up?', [['frequency', 'interval']]),
  defineRule('spending', 'Where do I usually park?', [
    ['where', 'byVendor'],
    ['average', 'most', 'use'],
  ]),
  defineRule('spending', 'Costs since the last service', [['since'], MONEY]),
  defineRule('count', 'How many times did I refuel since the last service?', [
    ['since'],
    ['count'],
    ['severalTopics'],
  ]),
  defineRule(
    'list',
    'What was done since the MOT?',
    [['since']],
    [DISTANCE, 'odometer', 'when', 'count'],
  ),
  defineRule('occurrence', 'Last oil change', [['last', 'first'], ['subject']]),
  defineRule('occurrence', 'Latest entry', [['last', 'first']], [DISTANCE, 'odometer']),
  defineRule('quantity', 'How many litres?', [['quantity']], [MONEY, 'otherTopic']),
  defineRule(
    'quantity',
    'How much petrol?',
    [['fuelTopic'], ['use', 'howMuchOf']],
    [MONEY, 'otherTopic'],
  ),
  defineRule(
    'condition',
    'Are the tyres worn?',
    [['condition']],
    [MONEY, 'past', 'done', 'summary'],
  ),
  defineRule('extreme', 'Biggest bill', [RANK], [GROUP, DISTANCE, 'where']),
  defineRule('occurrence', 'When did I pay the tax?', [['subject'], ['when']], [RANK, 'count']),
  defineRule(
    'occurrence',
    'Where was the MOT?',
    [['subject'], ['ever', 'where', 'age']],
    [MONEY, RANK, 'count'],
  ),
  defineRule(
    'occurrence',
    'Km since the oil change',
    [
      ['fuelTopic', 'otherTopic'],
      ['distance', 'mileage', 'odometer', 'since'],
    ],
    [MONEY],
  ),

  defineRule('odometer', 'Odometer', [['odometer']]),
  defineRule('odometer', 'Mileage', [['mileage']], [TIME_RATE, GROUP, 'average', 'period']),
  defineRule('distance', 'How far did I go?', [DISTANCE], [MONEY]),

  defineRule('list', 'Bills over 200 euros', [['amountBounds']], ['count', 'howMuch']),
  defineRule('count', 'How many fines?', [['count']]),
  defineRule('summary', 'Summary', [['summary', 'history']], [MONEY, 'subject']),
  defineRule('list', 'Brake history', [['search', 'history', 'summary']], [MONEY]),
  defineRule('spending', 'What did I spend?', [[...MONEY, 'howMuch', 'byCategory']]),
  defineRule('list', 'Show the tolls', [['list']]),
  defineRule('occurrence', 'Was the clutch replaced?', [['done'], ['subject']], ['period']),
  defineRule('list', 'What was replaced in 2025?', [['done']]),
];

/** For a question that passes none of INTENT_RULES and does not follow up the previous one. */
export const DEFAULT_INTENT_RULES = [
  defineRule('spending', 'Tolls by month', [
    ['fuelTopic', 'otherTopic'],
    [...TIME_RATE, ...GROUP, 'average', 'compare'],
  ]),
  defineRule('list', 'Tolls', [['fuelTopic', 'otherTopic']], ['how']),
  defineRule('keywords', 'Sunroof', [['terms']], ['pronoun', 'how']),
  defineRule('summary', '2025', [['period', 'vehicle']], ['when', 'where']),
  defineRule('thanks', 'Thank you', [['thanks']]),
  defineRule('help', 'Hello', [['greeting', 'help']]),
  defineRule('unsupported', 'What?', []),
];
