import type { ReportTarget } from '@habit/core';
import { useRouter } from 'expo-router';
import FileCheck from 'lucide-react-native/icons/file-check';
import Link from 'lucide-react-native/icons/link';
import { useServices } from '../../../services';
import { useStoreState } from '../../../store';
import { useTheme, useToast } from '../../../ui';
import { PROVIDER_NAMES } from '../../backup/backup-labels';
import { PILL_ICON_SIZE, ReceiptPill } from './receipt-pill';

export function ReportChip({ target, url }: { target: ReportTarget; url: string }) {
  const { system } = useServices();
  const { colors } = useTheme();
  const { showToast } = useToast();

  function openReport() {
    system.openUrl(url).catch(() => {
      showToast({
        message: `Couldn’t open it. Find it in ${PROVIDER_NAMES[target]}.`,
        tone: 'error',
      });
    });
  }

  return (
    <ReceiptPill
      icon={<FileCheck size={PILL_ICON_SIZE} color={colors.text} />}
      label={`Summary saved to ${PROVIDER_NAMES[target]}`}
      backgroundColor={colors.fill}
      action={{ label: 'Open', onPress: openReport }}
    />
  );
}

export function LinkChip({ target }: { target: ReportTarget }) {
  const router = useRouter();
  const { colors } = useTheme();
  const isLinked = useStoreState(({ data }) => data.settings.backupTarget === target);
  return (
    <ReceiptPill
      icon={<Link size={PILL_ICON_SIZE} color={colors.text} />}
      label={`${PROVIDER_NAMES[target]} ${isLinked ? 'is linked' : 'isn’t linked'}`}
      backgroundColor={colors.fill}
      action={{ label: isLinked ? 'View' : 'Link', onPress: () => router.navigate('/backups') }}
    />
  );
}
