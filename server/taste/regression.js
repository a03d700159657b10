// Logistic regression with a normal prior on each weight, fitted by coordinate descent.
import { toProbability } from './probability.js';

/**
 * @typedef {{ ids: number[], values: number[] }} SparseVector Nonzero values by feature id.
 *
 * @typedef {object} Example
 * @property {SparseVector} vector
 * @property {number} offset The part of its logit that is not fitted.
 * @property {0 | 1} label
 * @property {number} weight How many observations it counts as.
 */

const SWEEP_COUNT = 10;
// The upper bound of p(1 - p). A Newton step that assumes it cannot overshoot.
const MAX_CURVATURE = 0.25;

export function multiplyVector({ ids, values }, weights) {
  let sum = 0;
  for (let index = 0; index < ids.length; index += 1) sum += values[index] * weights[ids[index]];
  return sum;
}

/**
 * Returns the vectors as a matrix in compressed sparse column form. Column `index` is the feature
 * `featureIds[index]`, and has the `rows` and `values` from `starts[index]` to `starts[index + 1]`.
 */
function buildMatrix(vectors, featureCount) {
  const featureIds = [];
  const entryCounts = new Int32Array(featureCount);
  for (const { ids } of vectors) {
    for (const id of ids) {
      if (entryCounts[id] === 0) featureIds.push(id);
      entryCounts[id] += 1;
    }
  }

  const starts = new Int32Array(featureIds.length + 1);
  const nextEntries = new Int32Array(featureCount);
  featureIds.forEach((id, column) => {
    nextEntries[id] = starts[column];
    starts[column + 1] = starts[column] + entryCounts[id];
  });

  const rows = new Int32Array(starts.at(-1));
  const values = new Float64Array(starts.at(-1));
  vectors.forEach((vector, row) => {
    vector.ids.forEach((id, index) => {
      rows[nextEntries[id]] = row;
      values[nextEntries[id]] = vector.values[index];
      nextEntries[id] += 1;
    });
  });
  return { featureIds, starts, rows, values };
}

/** Takes one step in each of `weights`, and keeps `errors` (label less prediction) about current. */
function sweepColumns({ matrix, rowWeights, means, precisions }, errors, weights) {
  const { featureIds, starts, rows, values } = matrix;
  for (let column = 0; column < featureIds.length; column += 1) {
    const id = featureIds[column];
    const start = starts[column];
    const end = starts[column + 1];
    let gradient = (means[id] - weights[id]) * precisions[column];
    let curvature = precisions[column];
    for (let entry = start; entry < end; entry += 1) {
      const weightedValue = rowWeights[rows[entry]] * values[entry];
      gradient += weightedValue * errors[rows[entry]];
      curvature += weightedValue * values[entry] * MAX_CURVATURE;
    }

    const step = gradient / curvature;
    weights[id] += step;
    for (let entry = start; entry < end; entry += 1) {
      errors[rows[entry]] -= MAX_CURVATURE * step * values[entry];
    }
  }
}

/**
 * Returns the most probable weights, by feature id.
 *
 * @param {Example[]} examples
 * @param {{ means: Float64Array, getVariance: (featureId: number) => number }} prior
 */
export function fitWeights(examples, { means, getVariance }) {
  const weights = means.slice();
  const matrix = buildMatrix(
    examples.map((example) => example.vector),
    weights.length,
  );
  const problem = {
    matrix,
    means,
    rowWeights: new Float64Array(examples.map((example) => example.weight)),
    precisions: new Float64Array(matrix.featureIds.map((id) => 1 / getVariance(id))),
  };
  const errors = new Float64Array(examples.length);
  for (let sweep = 0; sweep < SWEEP_COUNT; sweep += 1) {
    examples.forEach(({ vector, offset, label }, row) => {
      errors[row] = label - toProbability(offset + multiplyVector(vector, weights));
    });
    sweepColumns(problem, errors, weights);
  }
  return weights;
}
