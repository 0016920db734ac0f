/** Inline syntax of GitHub Flavored Markdown, with its autolinks, emoji codes and maths. */
const INLINE_SYNTAX_PATTERN = /[\\`*_[\]<>#|~&$@]|:(?=\S)|\.(?=[^\s.])/g;

/** Returns `text` on one line, escaped for use after the start of a line or in a table cell. */
export function escapeMarkdown(text: string): string {
  return text.replace(/\s+/g, ' ').replace(INLINE_SYNTAX_PATTERN, '\\$&');
}

function formatTableRow(cells: readonly string[]): string {
  return `| ${cells.join(' | ')} |`;
}

/** Returns a table with a left-aligned first column and centred others. Cells are Markdown. */
export function formatTable(headers: readonly string[], rows: readonly string[][]): string {
  const alignments = headers.map((_, index) => (index === 0 ? ':--' : ':-:'));
  return [headers, alignments, ...rows].map(formatTableRow).join('\n');
}
