export function toLogit(probability) {
  return Math.log(probability / (1 - probability));
}

export function toProbability(logit) {
  return 1 / (1 + Math.exp(-logit));
}

/** Returns `toProbability(toLogit(probability) + logitShift)` without taking a logarithm. */
export function shiftProbability(probability, logitShift) {
  return probability / (probability + (1 - probability) * Math.exp(-logitShift));
}
