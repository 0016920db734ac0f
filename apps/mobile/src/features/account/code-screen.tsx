import {
  formatCount,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  SIGN_IN_CODE_MAX_ATTEMPTS,
} from '@habit/core';
import { Redirect, useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useIsOnline, useServices } from '../../services';
import {
  Button,
  FieldError,
  fontFamilies,
  Notice,
  PageHeading,
  Screen,
  spacing,
  Text,
  useToast,
} from '../../ui';
import { PrivacyNotice, RequestNotice } from './account-notices';
import { useAccountStore } from './account-provider';
import { CodeField } from './code-field';
import type { CodeRequest } from './code-request';
import { formatEmail } from './format-email';
import { useCodeForm } from './use-code-form';

/** The email screen and this one. */
const SIGN_IN_SCREEN_COUNT = 2;

const UNUSABLE_CODE_NOTICES = {
  expired: { title: 'That code has expired', message: 'Ask for a new one to carry on.' },
  exhausted: {
    title: 'Too many attempts',
    message: 'That code no longer works. Ask for a new one to carry on.',
  },
};

function describeWrongCode({ wrongAttemptCount }: CodeRequest): string {
  const remainingAttempts = formatCount(SIGN_IN_CODE_MAX_ATTEMPTS - wrongAttemptCount, 'attempt');
  return `That code isn’t right. Check the newest email and try again (${remainingAttempts} left).`;
}

function CodeActions({ form }: { form: ReturnType<typeof useCodeForm> }) {
  const isOnline = useIsOnline();
  const isUsable = form.codeStatus === 'usable';
  const canSubmit = isUsable && form.code.length === SIGN_IN_CODE_LENGTH;
  return (
    <View style={styles.actions}>
      {canSubmit && (
        <Button
          label={form.isVerifying ? 'Signing in' : 'Sign in'}
          isLoading={form.isVerifying}
          isDisabled={!isOnline || form.isResending}
          onPress={form.retryCode}
        />
      )}
      {form.resendDelaySeconds > 0 ? (
        <Text color="textSecondary" align="center" style={styles.countdown}>
          Send a new code in 0:{String(form.resendDelaySeconds).padStart(2, '0')}
        </Text>
      ) : (
        <Button
          label="Send a new code"
          variant={isUsable ? 'secondary' : 'primary'}
          isLoading={form.isResending}
          isDisabled={!isOnline || form.isVerifying}
          onPress={form.resendCode}
        />
      )}
      {isUsable && form.resendDelaySeconds === 0 && (
        <Text variant="footnote" color="textSecondary" align="center">
          Nothing yet? Look in your spam folder, or go back to check the address.
        </Text>
      )}
    </View>
  );
}

function CodeForm({ codeRequest }: { codeRequest: CodeRequest }) {
  const router = useRouter();
  const { haptics } = useServices();
  const { showToast } = useToast();
  const form = useCodeForm(codeRequest, () => {
    haptics.play('success');
    showToast({ message: 'You’re signed in' });
    router.dismiss(SIGN_IN_SCREEN_COUNT);
  });
  const isUsable = form.codeStatus === 'usable';

  return (
    <Screen>
      <PageHeading title="Check your email">
        We sent {form.isResent ? 'a new' : 'a six-digit'} code to{'\n'}
        <Text style={styles.email}>{formatEmail(codeRequest.email)}</Text>.{'\n'}It works once, for{' '}
        {SIGN_IN_CODE_LIFETIME_MINUTES} minutes.
      </PageHeading>
      <CodeField
        // A new code remounts the field, which focuses it again.
        key={codeRequest.sentAt}
        code={form.code}
        onChange={form.changeCode}
        hasError={form.isWrongCode}
        isDisabled={!isUsable}
      />
      {isUsable && form.isWrongCode && <FieldError message={describeWrongCode(codeRequest)} />}
      {form.codeStatus !== 'usable' && (
        <Notice tone="error" {...UNUSABLE_CODE_NOTICES[form.codeStatus]} />
      )}
      <RequestNotice error={form.requestError} />
      <CodeActions form={form} />
      <PrivacyNotice />
    </Screen>
  );
}

/** The second step of signing in. Success returns to the screen that opened the first. */
export function CodeScreen() {
  const codeRequest = useStore(useAccountStore().state, (state) => state.codeRequest);
  return codeRequest === null ? (
    <Redirect href="/sign-in" />
  ) : (
    <CodeForm codeRequest={codeRequest} />
  );
}

const styles = StyleSheet.create({
  email: { fontFamily: fontFamilies.bold },
  actions: { gap: spacing.sm, marginBottom: spacing.sm },
  countdown: { paddingVertical: spacing.lg, fontVariant: ['tabular-nums'] },
});
