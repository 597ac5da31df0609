import { expect, test } from 'vitest';
import { findIgnoredCondition } from '../../src/assistant/question/conditions.js';
import { findRule } from '../../src/assistant/question/features.js';
import { DEFAULT_INTENT_RULES, INTENT_RULES } from '../../src/assistant/question/intentRules.js';
import { interpretText } from './fixtures.js';

const ALL_RULES = [...INTENT_RULES, ...DEFAULT_INTENT_RULES];

test.each(ALL_RULES)('$example reaches its rule for $intent', (rule) => {
  expect(findRule(ALL_RULES, interpretText(rule.example))).toBe(rule);
});

test.each([
  ['When did I last fill up?', []],
  ['What did the Up cost?', ['up']],
  ['Costs of the 2008 in 2025', ['2008']],
  ['Costs of ab123cd', ['2008']],
  ['How far did the mt07 go?', ['mt']],
  ['How far did my bike go?', ['mt']],
  ['Costs of the diesel car', ['2008']],
  ['Costs of the Puegeot', ['2008']],
])('"%s" names the vehicles %j', (text, vehicleIds) => {
  expect(interpretText(text).vehicleIds).toEqual(vehicleIds);
});

test.each(['tools', 'paint', 'stereo', 'battle'])(
  '"%s" is not corrected to another word',
  (word) => {
    expect(interpretText(`What did I spend on ${word}?`)).toMatchObject({
      terms: [word],
      topics: [],
    });
  },
);

test.each([
  ['What did I spend last fortnight?', ['fortnight']],
  ['What did the Up’s sunroof cost?', ['sunroof']],
  ['How much was the window?', ['window']],
  ['What have I saved on fuel?', ['saved']],
])('"%s" keeps the unknown words %j', (text, terms) => {
  expect(interpretText(text).terms).toEqual(terms);
});

test.each([
  ['parking fines', ['fines']],
  ['parking, fines', ['parking', 'fines']],
  ['brake repairs', ['brakes']],
  ['brakes and other repairs', ['brakes', 'maintenance']],
])('"%s" has the topics %j', (text, topics) => {
  expect(interpretText(`What did I spend on ${text}?`).topics).toEqual(topics);
});

test.each([
  ['over 200 euros', { min: 200 }],
  ['under €1,500', { max: 1500 }],
  ['between 10 and 20.50 euros', { min: 10, max: 20.5 }],
  ['above 10 and below 20', { min: 10, max: 20 }],
  ['between 2024 and 2025', null],
  ['over 200 km', null],
])('"%s" limits the amount to %j', (text, amountBounds) => {
  expect(interpretText(`Expenses ${text}`).amountBounds).toEqual(amountBounds);
});

test.each([
  ['Expenses over 200 euros > and last year?', { amountBounds: { min: 200 } }],
  ['Tolls over 20 euros > and parking?', { amountBounds: { min: 20 }, topics: ['parking'] }],
  ['Tolls over 20 euros > and how much was the battery?', { amountBounds: null }],
  ['The last 3 services > and the Yamaha?', { recordCount: 3, vehicleIds: ['mt'] }],
])('"%s" ends with the filters %j', (conversation, filters) => {
  expect(interpretText(conversation)).toMatchObject(filters);
});

test.each([
  ['What did I spend that was not fuel?', 'negation'],
  ['What was done since the inspection?', 'since'],
  ['When was the service before the last one?', 'sequence'],
  ['What did I pay when I bought it?', 'when'],
  ['Costs except for the Yamaha', 'otherException'],
  ['Costs except tolls and pizza', 'termException'],
  ['Distance excluding fuel', 'exclusion'],
  ['Consumption on the motorway', 'terms'],
  ['Petrol for business trips', 'fuelTopic'],
  ['Consumption with the new tyres', 'otherTopic'],
  ['Consumption under 50 euros', 'amountBounds'],
  ['Tyre wear in March', 'period'],
  ['What did my business trips cost?', 'trip'],
  ['What does my consumption cost?', 'money'],
  ['Consumption over the last 5 fills', 'recordCount'],
  ['When was my first trip?', 'first'],
  ['Cost per km of the last tank', 'last'],
  ['Which car is the oldest?', 'vehicleOrder'],
  ['What is the most I drove?', 'recordRank'],
  ['The most litres in a month', 'rateRank'],
  ['My worst month for spending', 'quality'],
  ['Average cost of my last fill-ups', 'average'],
  ['Weekly consumption', 'timeRate'],
  ['Cost per km by month', 'timeGroup'],
  ['Consumption by station', 'vendorGroup'],
  ['How many records by type?', 'categoryGroup'],
])('"%s" has the ignored condition %s', (text, name) => {
  expect(findIgnoredCondition(interpretText(text))?.name).toBe(name);
});
