export interface Message {
  channel: 'email' | 'sms' | 'call';
  /** Set only for what a member sent or said. */
  from?: string;
  to: string;
  text: string;
}

/** What the SMTP and telephony stand-ins have received. */
export class MessageLog {
  private readonly messages: Message[] = [];

  addMessage(message: Message): void {
    this.messages.unshift(message);
  }

  /** Lists the messages for recipient, or all of them, newest first. */
  listMessages(recipient?: string): Message[] {
    return this.messages.filter(({ to }) => !recipient || to === recipient.toLowerCase());
  }
}
