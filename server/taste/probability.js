export function toLogit(probability) {
  return Math.log(probability / (1 - probability));
}

export function toProbability(logit) {
  return 1 / (1 + Math.exp(-logit));
}
