import { readdirSync } from 'node:fs';
import { readSections } from '../data/data-file';
import { INTENTS, type Intent } from './intent';
import type { Random } from './random';

export interface CorpusSentence {
  intent: Intent;
  text: string;
}

const SLOTS = readSections('slots.txt');
const MAX_SAMPLE_COUNT = 14;

function chooseItem(items: readonly string[], random: Random): string {
  return items[Math.floor(random() * items.length)] ?? '';
}

function getSlotValues(name: string): string[] {
  const lines = SLOTS.get(name);
  if (lines === undefined) throw new Error(`slots.txt has no section "${name}"`);
  return lines;
}

/** Returns one sentence of `template`, choosing among `(a|b)` and filling each `{slot}`. */
export function expandTemplate(template: string, random: Random): string {
  const expansion = template
    .replace(/\(([^()]*)\)/g, (_, choices: string) => chooseItem(choices.split('|'), random))
    .replace(/\{(\w+)\}/g, (_, name: string) => {
      const line = chooseItem(getSlotValues(name), random);
      return `(${line})`;
    });
  return expansion === template ? template : expandTemplate(expansion, random);
}

/** Returns distinct sentences of `template`; a template with more choices gives more. */
export function sampleTemplate(template: string, random: Random): string[] {
  const choiceCount = template.split(/[|{]/).length - 1;
  const sampleCount = Math.min(2 + choiceCount, MAX_SAMPLE_COUNT);
  return Array.from({ length: sampleCount }, () => expandTemplate(template, random));
}

/** Expands the templates in data/corpus, whose sections are named after intents. */
export function loadCorpus(random: Random): CorpusSentence[] {
  const fileNames = readdirSync(new URL('../data/corpus', import.meta.url)).sort();
  return fileNames.flatMap((fileName) =>
    [...readSections(`corpus/${fileName}`)].flatMap(([section, templates]) => {
      const intent = INTENTS.find((candidate) => candidate === section);
      if (intent === undefined) throw new Error(`${fileName}: "${section}" is not an intent`);
      const texts = templates.flatMap((template) => sampleTemplate(template, random));
      return texts.map((text) => ({ intent, text }));
    }),
  );
}
