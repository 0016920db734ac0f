import { readdirSync } from 'node:fs';
import { readSections } from '../data/data-file';
import { INTENTS, type Intent } from './intent';
import { shuffle, type Random } from './random';

export interface CorpusSentence {
  intent: Intent;
  text: string;
  /** False when the sentence's intent would differ for a user who tracks an activity in it. */
  canNameHabit: boolean;
}

const SLOTS = readSections('slots.txt');
const CHOICE_PATTERN = /\(([^()]*)\)/g;
const SLOT_PATTERN = /\{(\w+)\}/g;
const MIN_SAMPLE_COUNT = 4;
const SAMPLE_COUNT_PER_SLOT = 3;

function getSlotLines(name: string): string[] {
  const lines = SLOTS.get(name);
  if (lines === undefined) throw new Error(`slots.txt has no section "${name}"`);
  return lines;
}

/** Creates a function that returns sentences of a template, with `(a|b)` and `{slot}` resolved. */
export function createTemplateSampler(random: Random): (template: string) => string[] {
  // Sampling without replacement uses every alternative before it repeats one.
  const unusedItemsByKey = new Map<string, string[]>();
  function sampleItem(key: string, listItems: () => string[]): string {
    const unusedItems = unusedItemsByKey.get(key);
    if (unusedItems?.length) return unusedItems.pop() ?? '';
    unusedItemsByKey.set(key, shuffle(listItems(), random));
    return sampleItem(key, listItems);
  }

  function expandTemplate(template: string): string {
    const expansion = template
      .replace(CHOICE_PATTERN, (key, choices: string) => sampleItem(key, () => choices.split('|')))
      .replace(
        SLOT_PATTERN,
        (key, name: string) => `(${sampleItem(key, () => getSlotLines(name))})`,
      );
    return expansion === template ? template : expandTemplate(expansion);
  }

  return (template) => {
    const choiceCounts = (template.match(CHOICE_PATTERN) ?? []).map(
      (group) => group.split('|').length,
    );
    const slotCount = template.match(SLOT_PATTERN)?.length ?? 0;
    const length = Math.max(...choiceCounts, MIN_SAMPLE_COUNT) + slotCount * SAMPLE_COUNT_PER_SLOT;
    return Array.from({ length }, () => expandTemplate(template));
  };
}

/** Expands the templates in data/corpus, whose sections are named after intents. */
export function loadCorpus(random: Random): CorpusSentence[] {
  const sampleTemplate = createTemplateSampler(random);
  const fileNames = readdirSync(new URL('../data/corpus', import.meta.url)).sort();
  return fileNames.flatMap((fileName) =>
    [...readSections(`corpus/${fileName}`)].flatMap(([section, templates]) => {
      const intent = INTENTS.find((candidate) => candidate === section);
      if (intent === undefined) throw new Error(`${fileName}: "${section}" is not an intent`);
      return templates
        .flatMap(sampleTemplate)
        .map((text) => ({ intent, text, canNameHabit: fileName !== 'small-talk.txt' }));
    }),
  );
}
