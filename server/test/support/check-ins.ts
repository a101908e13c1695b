import { vi } from 'vitest';
import { createApiClient } from './api-client.js';

let phoneCount = 0;

export function buildSchedule(overrides = {}) {
  return {
    channel: 'sms',
    phone: `+1202555${1000 + phoneCount++}`,
    times: ['07:00'],
    days: [1, 2, 3, 4, 5, 6, 7],
    ...overrides,
  };
}

/** Drives check-ins through the API and the dev console of a test server. */
export function controlCheckIns({ consoleUrl, messageLog, clock, createUser }) {
  const devConsole = createApiClient(consoleUrl);

  function createPhone(number) {
    const path = `/phones/${number}`;
    /** Newest first. */
    const listTexts = () => messageLog.listMessages(number).map(({ text }) => text);
    const sendText = (text, messageSid?) =>
      devConsole.post(`${path}/messages`, { text, messageSid });

    /** Resolves to what the server says next. */
    async function sendCallEvent(eventName, body) {
      await devConsole.post(`${path}/call/${eventName}`, body);
      return listTexts()[0];
    }

    return {
      number,
      listTexts,
      sendText,
      listCheckIns: () => listTexts().filter((text) => /check-in:|Incoming call/.test(text)),
      getCode: () => listTexts()[0].match(/\d{6}/)[0],
      blockSender: () => devConsole.post(`${path}/block`),
      answerCall: (answeredBy = 'human') => sendCallEvent('answer', { answeredBy }),
      sendCallInput: (input) => sendCallEvent('input', input),
      /** Resolves to the server's confirmation. */
      async sendReply(text, messageSid?) {
        const textCount = listTexts().length;
        await sendText(text, messageSid);
        await vi.waitUntil(() => listTexts().length > textCount, { timeout: 20_000 });
        return listTexts()[0];
      },
    };
  }

  return {
    createPhone,
    /** Returns a member whose schedule has a verified number. */
    createRecipient: async (scheduleOverrides = {}, userOptions = {}) => {
      const user = await createUser(userOptions);
      const schedule = buildSchedule(scheduleOverrides);
      const phone = createPhone(schedule.phone);
      await user.post('/check-in-schedules', schedule);
      await user.post('/check-in-schedules/code');
      await user.post('/check-in-schedules/verify', { code: phone.getCode() });
      return { user, phone, schedule };
    },
    sendDueCheckIns: async (instant) => {
      clock.setTime(instant);
      await devConsole.post('/check-ins/send-due');
    },
  };
}

export async function getSchedule(user) {
  return (await user.get('/check-in-schedules')).body.items[0];
}

export async function listCheckInWeighIns(user) {
  return (await user.get('/weigh-ins')).body.items.filter(({ source }) => source === 'checkin');
}
