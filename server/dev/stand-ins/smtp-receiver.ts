import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { MessageLog } from './message-log.js';

interface SmtpReceiver {
  url: string;
  close(): Promise<void>;
}

export async function startSmtpReceiver(messageLog: MessageLog): Promise<SmtpReceiver> {
  const receiver = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done): void {
      simpleParser(stream).then(({ text = '' }) => {
        for (const { address } of envelope.rcptTo) {
          messageLog.addMessage({ channel: 'email', to: address, text: text.trim() });
        }
        done();
      }, done);
    },
  });
  const listener = receiver.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    close: () => new Promise((resolve) => receiver.close(resolve)),
  };
}
