import type { DriveFile, GoogleAccount } from './google-account';

type FilePredicate = (file: DriveFile) => boolean;

const LITERAL = String.raw`'((?:[^'\\]|\\['\\])*)'`;
const TERM_PATTERN = new RegExp(
  String.raw`(?:(name|mimeType) ?(!?=) ?${LITERAL}|${LITERAL} in parents|trashed ?= ?(true|false))(?: and |$)`,
  'gy',
);

function unescapeLiteral(literal: string): string {
  return literal.replace(/\\(.)/g, '$1');
}

/** Parses the conjunctions of Drive's `q` language. Returns null when `query` is malformed. */
export function parseDriveQuery(query: string, account: GoogleAccount): FilePredicate | null {
  const terms = [...query.matchAll(TERM_PATTERN)];
  if (terms.map(([text]) => text).join('') !== query) return null;

  const predicates = terms.map(([, field, operator, value, parentId, trashed]): FilePredicate => {
    if (parentId !== undefined) return (file) => file.parentId === unescapeLiteral(parentId);
    if (value === undefined) return (file) => String(account.isTrashed(file)) === trashed;
    const fieldName = field === 'name' ? 'name' : 'mimeType';
    return (file) => (file[fieldName] === unescapeLiteral(value)) === (operator === '=');
  });
  return (file) => predicates.every((predicate) => predicate(file));
}
