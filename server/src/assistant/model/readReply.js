import { z } from 'zod';

const MAX_REPLY_LENGTH = 4000;
const REASONING_PATTERN = /^[^]*<\/think>/;
const CODE_FENCE_PATTERN = /^\s*```(?:json)?|```\s*$/g;
const ID_PATTERN = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/gi;
const NUMBER_PATTERN = /\d+(?:(?:[.,'’]|\s(?=\d{3}\b))\d+)*/g;
// A model may count what it was given, or number a list.
const MAX_FREE_NUMBER = 10;

/** The schema that the model server enforces. It has only keywords that every server supports. */
export const REPLY_JSON_SCHEMA = {
  type: 'object',
  properties: {
    text: { type: 'string' },
    citedRecordIds: { type: 'array', items: { type: 'string' } },
  },
  required: ['text', 'citedRecordIds'],
  additionalProperties: false,
};

const replySchema = z.object({
  text: z.string().trim().min(1).max(MAX_REPLY_LENGTH),
  citedRecordIds: z.array(z.string()),
});

/** Lists the numbers of `text`, so written that "1,290.00", "1 290" and "1290" are equal. */
function listNumbers(text) {
  const numbers = text.replace(ID_PATTERN, '').match(NUMBER_PATTERN) ?? [];
  return numbers.map((number) =>
    number
      .replace(/[.,]00?$/, '')
      .replace(/\D(?=\d{3}\b)/g, '')
      .replace(',', '.'),
  );
}

/**
 * Returns the `{ text, citedRecordIds }` of a model's reply `content`, without the citations that
 * `prompt` did not supply. Throws if it is malformed or states a number that `prompt` does not
 * hold.
 */
export function readReply(content, prompt) {
  const json = content.replace(REASONING_PATTERN, '').replace(CODE_FENCE_PATTERN, '');
  // The parser's own message quotes the content, which must stay out of the log.
  let reply;
  try {
    reply = replySchema.parse(JSON.parse(json));
  } catch {
    throw new Error('The reply is not JSON with a non-empty text and citedRecordIds');
  }

  const suppliedNumbers = new Set(
    prompt.messages.flatMap((message) => listNumbers(message.content)),
  );
  const isSupported = (number) =>
    suppliedNumbers.has(number) || (/^\d+$/.test(number) && Number(number) <= MAX_FREE_NUMBER);
  if (!listNumbers(reply.text).every(isSupported)) {
    throw new Error('The reply states a number that is not in the prompt');
  }
  return {
    text: reply.text.toWellFormed(),
    citedRecordIds: prompt.recordIds.filter((id) => reply.citedRecordIds.includes(id)),
  };
}
