import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import Phone from 'lucide-react-native/icons/phone';
import { useServices } from '../../services';
import { Button, Notice, useGoBack, useOpenAppSettings } from '../../ui';
import type { CallEnding } from './call-endings';

function CallAgainButton({ onPress }: { onPress: () => void }) {
  return <Button label="Call again" icon={Phone} onPress={onPress} />;
}

function DownloadLanguageButton({ onCallAgain }: { onCallAgain: () => void }) {
  const { speech } = useServices();
  const download = useMutation({ mutationFn: () => speech.downloadLanguage() });

  // A callback passed to `mutate` does not run after the screen has closed.
  function startDownload() {
    download.mutate(undefined, {
      onSuccess(result) {
        if (result === 'installed') onCallAgain();
      },
    });
  }

  if (download.data === 'pending') {
    return (
      <>
        <Notice message="Your phone is handling the download. Call again once it has finished." />
        <CallAgainButton onPress={onCallAgain} />
      </>
    );
  }
  return (
    <>
      {download.isError && (
        <Notice
          tone="error"
          message="The download didn’t finish. Check your connection and try again."
        />
      )}
      <Button
        label={download.isPending ? 'Downloading…' : 'Download English'}
        isLoading={download.isPending}
        onPress={startDownload}
      />
    </>
  );
}

interface RemedyButtonsProps {
  remedy: CallEnding['remedy'];
  onCallAgain: () => void;
}

export function RemedyButtons({ remedy = 'callAgain', onCallAgain }: RemedyButtonsProps) {
  const openAppSettings = useOpenAppSettings();
  const router = useRouter();
  const goBack = useGoBack();
  return (
    <>
      {remedy === 'callAgain' && <CallAgainButton onPress={onCallAgain} />}
      {remedy === 'downloadLanguage' && <DownloadLanguageButton onCallAgain={onCallAgain} />}
      {remedy === 'signIn' && <Button label="Sign in" onPress={() => router.replace('/sign-in')} />}
      {remedy === 'openSettings' && (
        <>
          <Button label="Open settings" onPress={openAppSettings} />
          <Button label="Call again" variant="secondary" onPress={onCallAgain} />
        </>
      )}
      <Button
        label="Type instead"
        variant={remedy === 'none' ? 'primary' : 'plain'}
        onPress={goBack}
      />
    </>
  );
}
