import escapeHtml from 'escape-html';
import type { Message } from '../../stand-ins/message-log.js';
import type { Call } from '../../stand-ins/telephony/fake-voice.js';

const MAX_MESSAGE_COUNT = 300;
const CHANNEL_LABELS = { email: 'Email', sms: 'SMS', call: 'Call' };
const EMPTY_STATE =
  '<p class="empty">No messages yet. Sign-in codes and check-ins appear here.</p>';

function getMemberAddress({ from, to }: Message): string {
  return from ?? to;
}

function renderMessage({ channel, from, text }: Message): string {
  const className = from ? 'from-member' : 'to-member';
  return `<li class="${className}"><small>${CHANNEL_LABELS[channel]}</small>${escapeHtml(text)}</li>`;
}

/** hx-preserve keeps half-typed text when polling replaces the page's content. */
function renderForm(path: string, fieldName: string, label: string, buttonLabel: string): string {
  const inputId = `${fieldName}-${path.replaceAll(/\W/g, '')}`;
  return `<form hx-post="${path}" hx-on::before-request="this.reset()">
    <input id="${inputId}" name="${fieldName}" aria-label="${label}" placeholder="${label}" autocomplete="off" hx-preserve>
    <button>${buttonLabel}</button>
  </form>`;
}

function renderPhoneControls(phone: string, call: Call | undefined): string {
  const path = `/phones/${encodeURIComponent(phone)}`;
  if (!call) return renderForm(`${path}/messages`, 'text', 'Reply: 72.4, a meal or STOP', 'Send');
  if (call.status === 'ringing') {
    return `<div class="actions">
      <button hx-post="${path}/call/answer">Answer</button>
      <button class="secondary" hx-post="${path}/call/answer" name="answeredBy" value="machine_start">Voicemail</button>
      <button class="secondary" hx-delete="${path}/call">Decline</button>
    </div>`;
  }
  return `${renderForm(`${path}/call/input`, 'speech', 'Speech', 'Say')}
    ${renderForm(`${path}/call/input`, 'digits', 'Keypad: 72*4', 'Dial')}
    <button class="secondary" hx-delete="${path}/call">Hang up</button>`;
}

function renderConversation(address: string, messages: Message[], call: Call | undefined): string {
  const isPhone = messages.some(({ channel }) => channel !== 'email');
  return `<section hx-swap="none">
    <h2>${escapeHtml(address)}</h2>
    <ol>${messages.map(renderMessage).join('')}</ol>
    ${isPhone ? renderPhoneControls(address, call) : ''}
  </section>`;
}

/** Renders one card for each address, the most recently active first. messages is newest first. */
export function renderConversations(messages: Message[], calls: Call[]): string {
  const recentMessages = messages.slice(0, MAX_MESSAGE_COUNT);
  const cards = [...new Set(recentMessages.map(getMemberAddress))].map((address) =>
    renderConversation(
      address,
      recentMessages.filter((message) => getMemberAddress(message) === address),
      calls.find(({ phone }) => phone === address),
    ),
  );
  return cards.join('') || EMPTY_STATE;
}
