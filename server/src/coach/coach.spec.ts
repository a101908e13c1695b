import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { startTestServer } from '../../test/support/test-server.js';

const { createUser } = await startTestServer({ AI_BASE_URL: '' });

describe('POST /coach', () => {
  it.each([
    'Is 30 g protein at breakfast enough?',
    'how many calories in two eggs',
    'can i have a slice of pizza',
    'pizza?',
    'banana calories',
    'rice or pasta',
    'i had two eggs is that enough protein',
    "I didn't eat the cake",
    'I love pizza',
    "I'm going to have a burger later",
  ])('answers "%s" and creates no log', async (text) => {
    const user = await createUser();

    const { body } = await user.post('/coach', { text });

    expect(body.answer).toEqual(expect.any(String));
    expect((await user.get('/meals')).body.items).toEqual([]);
  });

  it.each([
    'I had two eggs and toast',
    'oatmeal and coffee',
    'Can you log a banana and a latte?',
    'just ate an apple and some almonds',
    'lunch was rice and broccoli',
  ])('drafts two items from "%s"', async (text) => {
    const user = await createUser();

    const { body } = await user.post('/coach', { text });

    expect(body.draftMeal).toMatchObject({ status: 'draft', items: [{}, {}] });
  });

  it('drafts the food of the previous question on "log it"', async () => {
    const user = await createUser();
    await user.post('/coach', { text: 'How many calories are in a banana?' });

    const { body } = await user.post('/coach', { text: 'ok log it' });

    expect(body.draftMeal.items).toMatchObject([{ name: expect.stringMatching(/banana/i) }]);
  });

  it("dates yesterday's meal yesterday", async () => {
    const user = await createUser();

    const { body } = await user.post('/coach', { text: 'I had pizza last night' });

    expect(body.draftMeal.localDate).toBe('2027-01-05');
  });

  it('uses quota only when the draft is saved', async () => {
    const user = await createUser({ plan: 'free' });
    const { draftMeal } = (await user.post('/coach', { text: 'I had a banana' })).body;
    expect((await user.get('/quota')).body.used).toBe(0);

    await user.patch(`/meals/${draftMeal.id}`, { status: 'saved' });

    expect((await user.get('/quota')).body.used).toBe(1);
  });

  it('stores a repeated id once', async () => {
    const user = await createUser();
    const request = { id: randomUUID(), text: 'I had a banana' };

    const [first, second] = await Promise.all([
      user.post('/coach', request),
      user.post('/coach', request),
    ]);

    expect(second.body).toEqual(first.body);
    expect((await user.get('/meals')).body.items).toHaveLength(1);
  });

  it.each([' ', 'a'.repeat(1001)])('refuses empty or oversized text', async (text) => {
    const user = await createUser();

    expect((await user.post('/coach', { text })).body.issues).toMatchObject([{ path: 'text' }]);
  });
});

describe('GET /coach/messages', () => {
  it('pages through the history, newest first', async () => {
    const user = await createUser();
    await user.post('/coach', { text: 'hello' });
    await user.post('/coach', { text: 'thanks' });

    const firstPage = (await user.get('/coach/messages?limit=2')).body;
    const secondPage = (await user.get(`/coach/messages?cursor=${firstPage.nextCursor}`)).body;

    expect(firstPage.items).toMatchObject([{ role: 'assistant' }, { text: 'thanks' }]);
    expect(secondPage.items).toMatchObject([{ role: 'assistant' }, { text: 'hello' }]);
  });

  it('shows the current state of a drafted meal', async () => {
    const user = await createUser();
    const { draftMeal } = (await user.post('/coach', { text: 'I had a banana' })).body;

    await user.patch(`/meals/${draftMeal.id}`, { status: 'saved' });

    expect((await user.get('/coach/messages')).body.items[0].draftMeal.status).toBe('saved');
  });

  it("does not list another member's messages", async () => {
    await (await createUser()).post('/coach', { text: 'hello' });

    expect((await (await createUser()).get('/coach/messages')).body.items).toEqual([]);
  });
});
