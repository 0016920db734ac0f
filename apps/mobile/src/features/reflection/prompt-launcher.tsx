import { usePathname, useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../services';
import { usePromptScheduler } from './prompt-scheduler';
import { useOrphanedDraftCleanup } from './use-answer-draft';

const PROMPT_SHEET_PATHNAME = '/sheets/prompts';

/** Opens the prompt sheet after an app open, as soon as the Board is the visible screen. */
export function PromptLauncher() {
  const scheduler = usePromptScheduler();
  const { lifecycle } = useServices();
  const router = useRouter();
  const pathname = usePathname();
  useOrphanedDraftCleanup();

  const openSheetIfDue = useEffectEvent(() => {
    // A sheet that is still open from the previous day serves this app open too.
    if (pathname === PROMPT_SHEET_PATHNAME) scheduler.claimSheet();
    else if (pathname === '/' && scheduler.claimSheet()) router.navigate(PROMPT_SHEET_PATHNAME);
  });

  useEffect(() => {
    scheduler.recordForeground();
    return lifecycle.subscribe((isForeground) => {
      if (!isForeground) return scheduler.recordVisit();
      scheduler.recordForeground();
      openSheetIfDue();
    });
  }, [lifecycle, scheduler]);

  useEffect(() => openSheetIfDue(), [pathname]);

  return null;
}
