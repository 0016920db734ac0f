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
    wasDismissed.write(true);
  }

  return { isNoticeVisible, dismissNotice };
}
