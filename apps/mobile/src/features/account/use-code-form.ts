import { SIGN_IN_CODE_LENGTH } from '@habit/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useIsOnline, useTimestamp } from '../../services';
import { hasErrorCode } from './account-errors';
import { useAccountStore } from './account-provider';
import { getCodeStatus, getResendDelaySeconds, type CodeRequest } from './code-request';

/** The state of the code screen. A complete code is submitted as soon as it is entered. */
export function useCodeForm(codeRequest: CodeRequest, onSignedIn: () => void) {
  const store = useAccountStore();
  const isOnline = useIsOnline();
  const timestamp = useTimestamp(1000);
  const [code, setCode] = useState('');

  const verification = useMutation({
    mutationFn: (enteredCode: string) => store.verifyCode(codeRequest, enteredCode),
    onError(error) {
      // After any other failure the digits stay, ready for another try.
      if (hasErrorCode(error, 'invalid_code')) setCode('');
    },
  });
  const resend = useMutation({
    mutationFn: () => store.requestCode(codeRequest.email),
    onMutate: () => verification.reset(),
    onSuccess: () => setCode(''),
  });
  const isVerifying = verification.isPending || verification.isSuccess;
  const isWrongCode = hasErrorCode(verification.error, 'invalid_code');

  function submitCode(enteredCode: string): void {
    resend.reset();
    verification.mutate(enteredCode, { onSuccess: onSignedIn });
  }

  function changeCode(nextCode: string): void {
    if (isVerifying || resend.isPending || nextCode === code) return;
    setCode(nextCode);
    verification.reset();
    if (nextCode.length === SIGN_IN_CODE_LENGTH && isOnline) submitCode(nextCode);
  }

  return {
    code,
    changeCode,
    retryCode: () => submitCode(code),
    resendCode: () => resend.mutate(),
    codeStatus: getCodeStatus(codeRequest, timestamp),
    resendDelaySeconds: getResendDelaySeconds(codeRequest, timestamp),
    requestError: resend.error ?? (isWrongCode ? null : verification.error),
    isWrongCode,
    isVerifying,
    isResending: resend.isPending,
    isResent: resend.isSuccess,
  };
}
