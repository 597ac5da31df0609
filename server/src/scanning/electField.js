import { roundTo } from '../../../domain/numbers.js';
import { foldText } from '../../../domain/text.js';

// A candidate is one reading of a field: `{ value, evidence, score }`. `evidence` says how surely
// the text is that field (its label, its format); `score` says how surely the text was read (the
// OCR score, or VERIFIED_SCORE when arithmetic confirms it). Both run from 0 to 1. The optional
// `isContradicted` means that other text denies the value, which a pass that missed it cannot know.

export const VERIFIED_SCORE = 1;
export const DOUBTFUL_EVIDENCE = 0.5;

const MAX_CONFIDENCE = 0.99;
// A rival with at least this share of the winner's confidence makes the winner doubtful.
const RIVAL_SHARE = 0.55;

function getValueKey({ value }) {
  return typeof value === 'string' ? foldText(value).replace(/[^a-z\d]/g, '') : String(value);
}

function groupByValue(candidates) {
  const groups = new Map();
  for (const candidate of candidates) {
    const key = getValueKey(candidate);
    groups.set(key, [...(groups.get(key) ?? []), candidate]);
  }
  return [...groups.values()];
}

function combineReadings(candidates) {
  const [best] = candidates.toSorted((a, b) => b.score - a.score);
  const errorProbability = candidates.reduce((product, { score }) => product * (1 - score), 1);
  // Tesseract's score is optimistic for a word that no second reading confirms.
  const score = candidates.length === 1 ? best.score ** 3 : 1 - errorProbability;
  const isContradicted = candidates.some((candidate) => candidate.isContradicted);
  const evidence = isContradicted
    ? DOUBTFUL_EVIDENCE
    : Math.max(...candidates.map((candidate) => candidate.evidence));
  return {
    value: best.value,
    isVerified: best.score === VERIFIED_SCORE,
    confidence: score * evidence,
  };
}

/** Returns the best supported `{ value, confidence }` of `candidates`, or null without any. */
export function electField(candidates) {
  const [winner, rival] = groupByValue(candidates)
    .map(combineReadings)
    .sort((a, b) => b.confidence - a.confidence);
  if (!winner) return null;

  const rivalShare = winner.isVerified ? 0.9 : RIVAL_SHARE;
  const isContested = rival !== undefined && rival.confidence >= rivalShare * winner.confidence;
  const maxConfidence = isContested ? DOUBTFUL_EVIDENCE : MAX_CONFIDENCE;
  return {
    value: winner.value,
    confidence: roundTo(Math.min(winner.confidence, maxConfidence), 2),
  };
}

/** Elects a field from the candidates that `listCandidates` finds in each of the `transcripts`. */
export function electFromTranscripts(transcripts, listCandidates) {
  return electField(transcripts.flatMap((lines) => listCandidates(lines)));
}

export function omitMissingFields(fields) {
  return Object.fromEntries(Object.entries(fields).filter(([, field]) => field !== null));
}
