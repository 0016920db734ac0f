import { createRandom, shuffle } from './random';

export interface Example<Label> {
  features: readonly string[];
  label: Label;
}

/** Returns each label's probability. Features that training never saw are ignored. */
export type Classifier<Label> = (features: readonly string[]) => Map<Label, number>;

const EPOCH_COUNT = 10;
const LEARNING_RATE = 0.35;
const SMOOTHING = 1;
/** The share of features hidden at each step, so that no decision rests on one of them. */
const DROPOUT_RATE = 0.55;
/** Smaller gradients are skipped, which saves most updates after the first epoch. */
const MIN_GRADIENT = 0.01;

/** Scales each example to the same length, so that a short clause counts as much as a long one. */
function getFeatureValue(offsets: readonly number[]): number {
  return Math.sqrt(16 / Math.max(offsets.length, 1));
}

/**
 * Writes the softmax of the features' summed weights into `probabilities`.
 *
 * @param offsets - The start of each active feature's row in `weights`.
 */
function computeProbabilities(
  weights: Float32Array,
  offsets: readonly number[],
  probabilities: Float64Array,
): void {
  const scale = getFeatureValue(offsets);
  let total = 0;
  for (let label = 0; label < probabilities.length; label += 1) {
    let score = 0;
    for (const offset of offsets) score += weights[offset + label] ?? 0;
    const exponential = Math.exp(score * scale);
    probabilities[label] = exponential;
    total += exponential;
  }
  for (let label = 0; label < probabilities.length; label += 1) {
    probabilities[label] = (probabilities[label] ?? 0) / total;
  }
}

/** One AdaGrad step, in which a weight's step shrinks with its past gradients. */
function updateWeights(
  weights: Float32Array,
  squaredGradients: Float32Array,
  offsets: readonly number[],
  probabilities: Float64Array,
  correctLabel: number,
): void {
  for (let label = 0; label < probabilities.length; label += 1) {
    const error = (probabilities[label] ?? 0) - Number(label === correctLabel);
    if (Math.abs(error) < MIN_GRADIENT) continue;
    const gradient = error * getFeatureValue(offsets);
    for (const offset of offsets) {
      const index = offset + label;
      const squaredSum = (squaredGradients[index] ?? 0) + gradient * gradient;
      squaredGradients[index] = squaredSum;
      weights[index] =
        (weights[index] ?? 0) - (LEARNING_RATE * gradient) / Math.sqrt(squaredSum + SMOOTHING);
    }
  }
}

/** Trains multinomial logistic regression on binary features by stochastic gradient descent. */
export function trainClassifier<Label>(
  labels: readonly Label[],
  examples: Iterable<Example<Label>>,
): Classifier<Label> {
  const offsetsByFeature = new Map<string, number>();
  const getOrAddOffset = (feature: string) => {
    const knownOffset = offsetsByFeature.get(feature);
    if (knownOffset !== undefined) return knownOffset;
    const offset = offsetsByFeature.size * labels.length;
    offsetsByFeature.set(feature, offset);
    return offset;
  };
  const rows = Array.from(examples, ({ features, label }) => ({
    offsets: features.map(getOrAddOffset),
    labelIndex: labels.indexOf(label),
  }));
  const weights = new Float32Array(offsetsByFeature.size * labels.length);
  const squaredGradients = new Float32Array(weights.length);
  const probabilities = new Float64Array(labels.length);
  const random = createRandom(1);
  const shuffledRows = shuffle(rows, random);

  for (let epoch = 0; epoch < EPOCH_COUNT; epoch += 1) {
    for (const row of shuffledRows) {
      const offsets = [];
      for (const offset of row.offsets) if (random() >= DROPOUT_RATE) offsets.push(offset);
      computeProbabilities(weights, offsets, probabilities);
      updateWeights(weights, squaredGradients, offsets, probabilities, row.labelIndex);
    }
  }

  return (features) => {
    const offsets = features.flatMap((feature) => offsetsByFeature.get(feature) ?? []);
    computeProbabilities(weights, offsets, probabilities);
    return new Map(labels.map((label, index) => [label, probabilities[index] ?? 0]));
  };
}
