import { readFileSync } from 'node:fs';

/** Returns the lines of `relativePath` in this directory, without blank lines and `#` comments. */
export function readLines(relativePath: string): string[] {
  return readFileSync(new URL(relativePath, import.meta.url), 'utf8')
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '' && !line.startsWith('#'));
}

/** Groups the lines of `relativePath` under their `[section]` headings. */
export function readSections(relativePath: string): Map<string, string[]> {
  const sections = new Map<string, string[]>();
  let sectionLines: string[] = [];
  for (const line of readLines(relativePath)) {
    const heading = /^\[(\w+)\]$/.exec(line)?.[1];
    if (heading === undefined) {
      sectionLines.push(line);
    } else {
      sectionLines = sections.get(heading) ?? [];
      sections.set(heading, sectionLines);
    }
  }
  return sections;
}

export function splitList(list: string): string[] {
  return list
    .split(',')
    .map((item) => item.trim())
    .filter((item) => item !== '');
}

/** Reads a file whose sections hold comma-separated lists. */
export function readLists(relativePath: string): Map<string, string[]> {
  const sections = [...readSections(relativePath)];
  return new Map(sections.map(([name, lines]) => [name, lines.flatMap(splitList)]));
}

/** Reads `source, source => target` lines into a map from each source to its target. */
export function readMappings(relativePath: string): Map<string, string> {
  return new Map(
    readLines(relativePath).flatMap((line) => {
      const [sources = '', target = ''] = line.split('=>');
      return splitList(sources).map((source) => [source, target.trim()] as const);
    }),
  );
}
