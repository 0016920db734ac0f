import { signInCodeRequestSchema } from '@habit/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useIsFocused, useRouter } from 'expo-router';
import { Controller, useForm } from 'react-hook-form';
import { useIsOnline, useServices } from '../../services';
import { Button, PageHeading, Screen, Section, TextField } from '../../ui';
import { PrivacyNotice, RequestNotice } from './account-notices';
import { useAccountStore } from './account-provider';
import { getResendDelaySeconds } from './code-request';

/** The first step of signing in. `initialEmail` is the address of an expired session. */
export function EmailScreen({ initialEmail = '' }: { initialEmail?: string }) {
  const router = useRouter();
  const store = useAccountStore();
  const { clock } = useServices();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const form = useForm({
    resolver: zodResolver(signInCodeRequestSchema),
    defaultValues: { email: initialEmail },
  });

  const sendCode = useMutation({
    async mutationFn(email: string) {
      // Going back and continuing must not bypass the resend timer and end the code just sent.
      const { codeRequest } = store.state.getState();
      const hasRecentCode =
        codeRequest?.email === email &&
        getResendDelaySeconds(codeRequest, clock.getTimestamp()) > 0;
      if (!hasRecentCode) await store.requestCode(email);
    },
  });
  const canSubmit = isOnline && isFocused && !sendCode.isPending;

  function submitEmail(): void {
    if (!canSubmit) return;
    void form.handleSubmit(({ email }) =>
      sendCode.mutate(email, { onSuccess: () => router.navigate('/sign-in-code') }),
    )();
  }

  return (
    <Screen
      footer={
        <Button
          label="Email me a code"
          isDisabled={!isOnline}
          isLoading={sendCode.isPending}
          onPress={submitEmail}
        />
      }
    >
      <PageHeading title={initialEmail ? 'Sign in again' : 'Sign in'}>
        {initialEmail
          ? 'Your session has ended. We’ll email you a new code.'
          : 'We’ll email you a code, so there’s no password. If you’re new, this creates your account.'}
      </PageHeading>
      <Section title="Email address">
        <Controller
          control={form.control}
          name="email"
          render={({ field, fieldState }) => (
            <TextField
              ref={field.ref}
              label="Email address"
              value={field.value}
              error={fieldState.error?.message}
              onChangeText={field.onChange}
              onSubmitEditing={submitEmail}
              background="surface"
              placeholder="name@example.com"
              // An address cannot wrap, so it grows less.
              maxFontSizeMultiplier={1.6}
              inputMode="email"
              autoComplete="email"
              autoCapitalize="none"
              autoCorrect={false}
              autoFocus
              enterKeyHint="send"
              submitBehavior="submit"
            />
          )}
        />
      </Section>
      <RequestNotice error={sendCode.error} />
      <PrivacyNotice />
    </Screen>
  );
}
