import type { DeviceCode } from '@habit/core';
import { useRouter } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../services';
import { Button, Card, EmptyState, Screen, spacing, Text, useGoBack, useToast } from '../../../ui';
import { PROVIDER_ICONS } from '../provider-icons';
import { useSaveTokens } from './use-authorization';
import { useDeviceFlow } from './use-device-flow';
import { useOpenUrl } from './use-open-url';
import { WaitingLabel } from './waiting-label';

const TITLE = 'Link GitHub';

function DeviceCodeView({ code }: { code: DeviceCode }) {
  const { system } = useServices();
  const { showToast } = useToast();
  const openUrl = useOpenUrl();

  /** Resolves with false after a failure, which it shows. */
  async function copyCode(): Promise<boolean> {
    try {
      await system.copyText(code.userCode);
      return true;
    } catch {
      showToast({ message: 'Couldn’t copy the code. Type it on GitHub instead.', tone: 'error' });
      return false;
    }
  }

  async function copyCodeAndConfirm() {
    if (await copyCode()) showToast({ message: 'Code copied' });
  }

  async function openGithub() {
    await copyCode();
    openUrl(code.verificationUrl);
  }

  return (
    <Screen
      title={TITLE}
      footer={
        <Button
          label="Copy code and open GitHub"
          icon={ExternalLink}
          onPress={() => void openGithub()}
        />
      }
    >
      <View>
        <EmptyState
          icon={PROVIDER_ICONS.github}
          title="Enter this code on GitHub"
          message="Approve the request there, then come back."
        />
      </View>
      <Card style={styles.card}>
        <Text
          selectable
          variant="largeTitle"
          align="center"
          aria-label={`Code ${[...code.userCode].join(' ')}`}
          style={styles.code}
        >
          {code.userCode}
        </Text>
        <Text selectable variant="footnote" color="textSecondary" align="center">
          {code.verificationUrl.replace(/^https?:\/\//, '')}
        </Text>
        <Button
          label="Copy code"
          icon={Copy}
          size="small"
          variant="secondary"
          onPress={() => void copyCodeAndConfirm()}
        />
      </Card>
      <WaitingLabel label="Waiting for your approval…" />
    </Screen>
  );
}

export function GithubCodeScreen() {
  const router = useRouter();
  const goBack = useGoBack();
  const saveTokens = useSaveTokens();
  const { flow, restartFlow } = useDeviceFlow(async (tokens) => {
    const isRelink = await saveTokens('github', tokens);
    if (isRelink) goBack();
    else router.replace('/backups/repository');
  });

  if (flow.status === 'waiting') return <DeviceCodeView code={flow.code} />;
  return (
    <Screen title={TITLE}>
      {flow.status === 'requesting' ? (
        <WaitingLabel label="Asking GitHub for a code…" />
      ) : (
        <EmptyState icon={CircleAlert} title={flow.failure.title} message={flow.failure.detail}>
          <Button label="Try again" onPress={restartFlow} />
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: spacing.xxl },
  code: { letterSpacing: 3 },
});
