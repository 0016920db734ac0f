/** The wording for an undo copy, by the action that set it aside. */
export const UNDO_LABELS = {
  restore: { action: 'Undo restore', title: 'Undo the restore?', event: 'the restore' },
  import: { action: 'Undo import', title: 'Undo the import?', event: 'the import' },
  undo: { action: 'Switch back', title: 'Switch back again?', event: 'the last switch' },
} as const;
