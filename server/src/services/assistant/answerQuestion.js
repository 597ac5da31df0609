import { randomUUID } from 'node:crypto';
import { toIsoTime } from '../../../../domain/dates.js';
import { createFormatter } from '../../../../domain/formatting/createFormatter.js';
import { createAnswer } from '../../assistant/answers/createAnswer.js';
import { collectFacts } from '../../assistant/model/collectFacts.js';
import { createPrompt } from '../../assistant/model/createPrompt.js';
import { readReply, REPLY_JSON_SCHEMA } from '../../assistant/model/readReply.js';
import { interpretQuestion } from '../../assistant/question/interpretQuestion.js';
import { runTransaction } from '../../db/queries.js';
import { getCurrentInstant } from '../time.js';
import { findUserById } from '../users.js';
import { authorizeVehicle, listVehicleAccess } from '../vehicles/access.js';
import { assertPremium } from '../vehicles/planLimits.js';
import { assertConsent } from './consent.js';
import { findExchange, findLatestExchange, storeExchange } from './exchanges.js';
import { createLogbookReader } from './logbook/logbookReader.js';

/** A vehicle that the question names wins over the chat's filter. */
function selectVehicles(readableVehicles, namedIds, filterId) {
  const namedVehicles = readableVehicles.filter(({ id }) => namedIds.includes(id));
  if (namedVehicles.length > 0) return namedVehicles;
  return readableVehicles.filter(({ id }) => filterId === null || id === filterId);
}

function createScope(
  context,
  user,
  { text, vehicleId, locale, utcOffsetMinutes },
  previousExchange,
) {
  const utcOffsetMs = 60_000 * utcOffsetMinutes;
  const today = toIsoTime(context.clock.now() + utcOffsetMs).slice(0, 10);
  const vehicles = listVehicleAccess(context, user).map(({ vehicle }) => vehicle);
  const isSameFilter = previousExchange?.vehicleId === vehicleId;
  const previousQuery = previousExchange
    ? { ...previousExchange.query, ...(!isSameFilter && { vehicleIds: [] }) }
    : null;
  const query = interpretQuestion(text, { vehicles, today, previousQuery });
  return {
    query,
    today,
    vehicles: selectVehicles(vehicles, query.vehicleIds, vehicleId),
    logbook: createLogbookReader(context, { today, utcOffsetMs, units: user.units }),
    formatter: createFormatter(locale, user),
    currency: user.currency,
  };
}

/** Returns the model's wording of the answer, or null when the model server fails in any way. */
async function requestModelAnswer({ modelClient, logger }, prompt) {
  try {
    return readReply(await modelClient.completeChat(prompt.messages, REPLY_JSON_SCHEMA), prompt);
  } catch (error) {
    logger.warn(
      { reason: error.message, cause: error.cause?.code },
      'The model gave no usable answer',
    );
    return null;
  }
}

async function wordAnswer(context, user, scope, questions) {
  const answer = createAnswer(scope);
  const ruleAnswer = { text: answer.text, citedRecordIds: answer.recordIds };
  if (!context.modelClient) return ruleAnswer;
  const facts = await collectFacts(scope, answer);
  assertConsent(findUserById(context, user.id));
  const prompt = createPrompt(scope, facts, questions);
  return (await requestModelAnswer(context, prompt)) ?? ruleAnswer;
}

/**
 * Answers the question in `body` from the logbook that `user` may read, and returns the exchange.
 */
export async function answerQuestion(context, user, body) {
  assertConsent(user);
  assertPremium(context, user);
  const { id: questionId = randomUUID(), text: question, vehicleId = null } = body;
  const storedExchange = findExchange(context, user, questionId);
  if (storedExchange) return storedExchange;

  const previousExchange = findLatestExchange(context, user);
  const scope = createScope(context, user, { ...body, vehicleId }, previousExchange);
  const { text: answer, citedRecordIds } = await wordAnswer(context, user, scope, {
    question,
    previousQuestion: previousExchange?.question,
  });

  return runTransaction(context.database, () => {
    // Consent and access can end while the model is writing.
    assertConsent(findUserById(context, user.id));
    const vehicleIds = [
      ...new Set([...scope.vehicles.map(({ id }) => id), vehicleId].filter(Boolean)),
    ];
    for (const id of vehicleIds) authorizeVehicle(context, user, id, 'read');
    const exchange = {
      userId: user.id,
      vehicleId,
      questionId,
      question,
      query: scope.query,
      answerId: randomUUID(),
      answer,
      citedRecordIds,
      createdAt: getCurrentInstant(context),
    };
    return storeExchange(context, exchange, vehicleIds);
  });
}
