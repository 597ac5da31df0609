const MAX_STEP_COUNT = 4;
const STEP_MULTIPLIERS = [1, 2, 5, 10, 20];
// The least span of a line chart, as a share of its maximum, so that noise does not look like a trend.
const MIN_SPAN_RATIO = 0.15;

function createAxis(minValue, maxValue, minStep) {
  const roughStep = Math.max((maxValue - minValue) / MAX_STEP_COUNT, minStep);
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const countSteps = (step) => Math.ceil(maxValue / step) - Math.floor(minValue / step);
  const step = STEP_MULTIPLIERS.map((multiplier) => multiplier * magnitude).find(
    (candidate) => candidate >= roughStep && countSteps(candidate) <= MAX_STEP_COUNT,
  );
  const firstIndex = Math.floor(minValue / step);
  const tickCount = Math.max(1, countSteps(step)) + 1;
  return {
    ticks: Array.from({ length: tickCount }, (_, index) => (firstIndex + index) * step),
    decimalCount: Math.max(0, -Math.floor(Math.log10(step))),
  };
}

/** Returns `{ ticks, decimalCount }`: round, ascending whole values that cover zero and `values`. */
export function createBarAxis(values) {
  return createAxis(Math.min(0, ...values), Math.max(0, ...values), 1);
}

/** Returns `{ ticks, decimalCount }` around the non-empty `values`, which need not include zero. */
export function createLineAxis(values) {
  const minValue = Math.min(...values);
  const maxValue = Math.max(...values);
  const margin = Math.max(0, MIN_SPAN_RATIO * maxValue - (maxValue - minValue)) / 2;
  return createAxis(minValue - margin, maxValue + margin, 0.001);
}

/** Returns the `{ from, to }` of each of `values` in a stacked bar; refunds stack below zero. */
export function stackValues(values) {
  const ends = { positive: 0, negative: 0 };
  return values.map((value) => {
    const side = value < 0 ? 'negative' : 'positive';
    const from = ends[side];
    ends[side] += value;
    return { from, to: ends[side] };
  });
}
