import { useState } from 'react';
import * as z from 'zod';
import { createDeviceValue, useServices } from '../../../services';

export function useFirstUseNotice() {
  const { deviceStorage } = useServices();
  const wasDismissed = createDeviceValue(
    deviceStorage,
    'assistantNoticeDismissed',
    z.boolean(),
    false,
  );
  const [isNoticeVisible, setIsNoticeVisible] = useState(() => !wasDismissed.read());

  function dismissNotice(): void {
    if (!isNoticeVisible) return;
    setIsNoticeVisible(false);
    try {
      wasDismissed.write(true);
    } catch {
      // The notice then appears again next time, which must not block the message.
    }
  }

  return { isNoticeVisible, dismissNotice };
}
