import type { ReceiptEntry } from '../conversation/conversation-entry';
import { ChangeChip } from './change-chip';
import { LinkChip, ReportChip } from './report-chips';
import { SummaryRows } from './summary-rows';

/** Shows what a tool call did. Chat and calls share it. */
export function ReceiptView({ entry }: { entry: ReceiptEntry }) {
  switch (entry.type) {
    case 'change':
      return <ChangeChip entry={entry} />;
    case 'summary':
      return <SummaryRows habitIds={entry.habitIds} />;
    case 'report':
      return <ReportChip target={entry.target} url={entry.url} />;
    case 'linkPrompt':
      return <LinkChip target={entry.target} />;
  }
}
