import { createRandom, shuffle } from './random';

export interface Example<Label> {
  features: readonly string[];
  label: Label;
}

/** Returns each label's probability. Features that training never saw are ignored. */
export type Classifier<Label> = (features: readonly string[]) => Map<Label, number>;

const EPOCH_COUNT = 6;
const INITIAL_LEARNING_RATE = 0.2;
/** The share of features hidden at each step, so that no decision rests on one of them. */
const DROPOUT_RATE = 0.25;
/** Smaller gradients are skipped, which saves most updates after the first epoch. */
const MIN_GRADIENT = 0.002;

/**
 * Writes the softmax of the features' summed weights into `probabilities`.
 *
 * @param offsets - The start of each active feature's row in `weights`.
 */
function computeProbabilities(
  weights: Float32Array,
  offsets: readonly number[],
  scale: number,
  probabilities: Float64Array,
): void {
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

function updateWeights(
  weights: Float32Array,
  offsets: readonly number[],
  probabilities: Float64Array,
  correctLabel: number,
  learningRate: number,
): void {
  for (let label = 0; label < probabilities.length; label += 1) {
    const gradient = (probabilities[label] ?? 0) - Number(label === correctLabel);
    if (Math.abs(gradient) < MIN_GRADIENT) continue;
    for (const offset of offsets) {
      weights[offset + label] = (weights[offset + label] ?? 0) - learningRate * gradient;
    }
  }
}

/** Trains multinomial logistic regression on binary features by stochastic gradient descent. */
export function trainClassifier<Label>(examples: readonly Example<Label>[]): Classifier<Label> {
  const labels = [...new Set(examples.map(({ label }) => label))];
  const offsetsByFeature = new Map<string, number>();
  const getOrAddOffset = (feature: string) => {
    const knownOffset = offsetsByFeature.get(feature);
    if (knownOffset !== undefined) return knownOffset;
    const offset = offsetsByFeature.size * labels.length;
    offsetsByFeature.set(feature, offset);
    return offset;
  };
  const rows = examples.map(({ features, label }) => ({
    offsets: features.map(getOrAddOffset),
    labelIndex: labels.indexOf(label),
  }));
  const weights = new Float32Array(offsetsByFeature.size * labels.length);
  const probabilities = new Float64Array(labels.length);
  const random = createRandom(1);
  const shuffledRows = shuffle(rows, random);

  for (let epoch = 0; epoch < EPOCH_COUNT; epoch += 1) {
    const learningRate = INITIAL_LEARNING_RATE / (1 + epoch / 2);
    for (const row of shuffledRows) {
      const offsets = row.offsets.filter(() => random() >= DROPOUT_RATE);
      computeProbabilities(weights, offsets, 1, probabilities);
      updateWeights(weights, offsets, probabilities, row.labelIndex, learningRate);
    }
  }

  return (features) => {
    const offsets = features.flatMap((feature) => offsetsByFeature.get(feature) ?? []);
    computeProbabilities(weights, offsets, 1 - DROPOUT_RATE, probabilities);
    return new Map(labels.map((label, index) => [label, probabilities[index] ?? 0]));
  };
}
