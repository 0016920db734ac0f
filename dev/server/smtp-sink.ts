import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

export interface ReceivedMail {
  recipients: string[];
  /** The six-digit number in the text part. */
  code: string | undefined;
  message: ParsedMail;
}

/** Starts a loopback SMTP server that passes each message to `onMail` and delivers none. */
export async function startSmtpSink(
  onMail: (mail: ReceivedMail) => void,
  options?: SMTPServerOptions,
) {
  const sink = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    ...options,
    onData(stream, session, finishMessage) {
      simpleParser(stream).then((message) => {
        const recipients = session.envelope.rcptTo.map(({ address }) => address);
        onMail({ recipients, code: message.text?.match(/\b\d{6}\b/)?.[0], message });
        finishMessage();
      }, finishMessage);
    },
  });
  // A client that disconnects mid-message emits "error", which would end the process.
  sink.on('error', () => {});
  const listener = sink.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    close: () => new Promise<void>((resolve) => sink.close(resolve)),
  };
}
