export const MAX_QUESTION_LENGTH = 500;
export const MAX_CITATION_COUNT = 50;
/** The server keeps this many of a user's latest questions, each with its answer. */
export const MAX_EXCHANGE_COUNT = 100;
export const MAX_MODEL_TIMEOUT_SECONDS = 45;

export const SUGGESTED_QUESTIONS = [
  'What is due soon?',
  'How much did I spend last month?',
  'When was the last service?',
  'What is my average consumption?',
  'How do I prepare for the next service?',
  'Summarise my history',
];
