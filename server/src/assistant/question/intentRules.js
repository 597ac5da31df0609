// A rule passes when the question has a feature of each list in `all`, and none in `none`. A feature
// is a cue, or one of those that intents.js derives from the rest of the query. The first rule that
// passes decides, so the specific ones come first. A test checks that each `example` reaches its rule.

const MONEY = ['money', 'costlier', 'dearest', 'cheapest', 'price'];
const RANK = ['most', 'least', 'dearest', 'cheapest'];
const GROUP = ['byMonth', 'byYear', 'byVendor', 'byCategory', 'whichVehicle'];
const TIME_RATE = ['perDay', 'perWeek', 'perMonth', 'perYear'];
const DISTANCE = ['distance', 'mileage', 'drive'];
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

  defineRule('prepare', 'How do I prepare?', [['prepare']]),
  defineRule('prepare', 'Cost of the next service', [DUE, MONEY]),
  defineRule('prepare', 'How much will the next be?', [DUE, ['howMuch'], ['future']]),
  defineRule('forecast', 'What will I spend?', [['future'], [...MONEY, 'drive']]),
  defineRule('condition', 'How long will the tyres last?', [['lifetime']]),
  defineRule('due', 'What is due?', [[...DUE, 'should', 'future']], [MONEY, 'last', 'condition']),
  defineRule('due', 'What does it need?', [['need']], [MONEY, 'last', 'condition', 'howMuch']),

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
  defineRule('frequency', 'How often do I fill up?', [['frequency']]),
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
  defineRule(
    'occurrence',
    'When was the MOT?',
    [['subject'], ['when', 'where', 'age']],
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
  defineRule('spending', 'Tolls in 2025', [
    ['fuelTopic', 'otherTopic'],
    [...TIME_RATE, ...GROUP, 'period', 'average', 'compare'],
  ]),
  defineRule('list', 'Tolls', [['fuelTopic', 'otherTopic']]),
  defineRule('keywords', 'Sunroof', [['terms']]),
  defineRule('summary', '2025', [['period', 'vehicle']], ['when', 'where']),
  defineRule('thanks', 'Thank you', [['thanks']]),
  defineRule('help', 'Hello', [['greeting', 'help']]),
  defineRule('unsupported', 'What?', []),
];
