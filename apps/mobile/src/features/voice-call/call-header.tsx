import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTimestamp } from '../../services';
import { spacing, Text } from '../../ui';
import type { ActiveCallState } from './call-state';

type ActiveStatus = ActiveCallState['status'];

const STATUS_LABELS: Record<ActiveStatus, string> = {
  connecting: 'Connecting…',
  listening: 'Listening',
  awaitingResponse: 'Thinking',
  speaking: 'Speaking',
  muted: 'Muted',
};

/** Shows the time since it mounted, as m:ss. */
function ElapsedTime() {
  const timestamp = useTimestamp(1000);
  const [startTimestamp] = useState(timestamp);
  const elapsedSeconds = Math.round((timestamp - startTimestamp) / 1000);
  return ` · ${Math.floor(elapsedSeconds / 60)}:${String(elapsedSeconds % 60).padStart(2, '0')}`;
}

export function CallHeader({ status }: { status: ActiveStatus }) {
  return (
    <View style={styles.header}>
      <Text variant="headline" role="heading">
        Assistant
      </Text>
      <Text variant="caption" color="textSecondary" style={styles.status}>
        {STATUS_LABELS[status]}
        {status !== 'connecting' && <ElapsedTime />}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: 2, paddingTop: spacing.lg + 3 },
  status: { fontVariant: ['tabular-nums'] },
});
