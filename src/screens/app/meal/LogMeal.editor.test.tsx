import { fireEvent, screen } from '@testing-library/react-native';
import { buildQuota } from '../../../../test/support/builders';
import {
  fillField,
  renderLogMealSheet,
  submitText,
  waitForRequestBody,
} from '../../../../test/support/logMealSheet';
import { buildFoodItem, buildStoredMeal } from '../../../../test/support/meals';
import { getCurrentRouteName, pressButton } from '../../../../test/support/renderApp';

const homeAtLimit = { quota: buildQuota({ used: 3 }) };
const quinoa = buildFoodItem({ name: 'Quinoa', portion: 'g', quantity: 50, kcal: 60 });
const searchHandlers = { 'GET /foods': { items: [{ id: '1', item: quinoa, portions: [quinoa] }] } };

function getTotals() {
  return screen.getByLabelText('Meal totals');
}

describe('editing items', () => {
  it('rescales the total when a portion is stepped', async () => {
    await renderLogMealSheet();
    await submitText();

    await pressButton('More Rice');

    expect(getTotals()).toHaveTextContent(/^290 kcal/);
  });

  it('saves 300 kcal when 100 g at 200 kcal is changed to 150 g', async () => {
    const { api } = await renderLogMealSheet();
    await submitText();

    await pressButton(/^Rice/);
    for (const text of ['', '1', '15', '150']) await fillField('Amount', text);
    await pressButton('Done');
    await pressButton('Save meal');

    const { items } = await waitForRequestBody(api, 'POST /meals');
    expect(items[0]).toMatchObject({ quantity: 150, grams: 150, kcal: 300 });
  });

  it('swaps a food and keeps its weight', async () => {
    await renderLogMealSheet({ handlers: searchHandlers });
    await submitText();

    await pressButton(/^Rice/);
    await pressButton('Swap food');
    await pressButton(/^Quinoa/);

    expect(getTotals()).toHaveTextContent(/^190 kcal/);
  });

  it('removes an item', async () => {
    await renderLogMealSheet();
    await submitText();

    await pressButton(/^Rice/);
    await pressButton('Remove item');

    expect(getTotals()).toHaveTextContent(/^70 kcal/);
  });

  it('saves plain kcal with unknown macros', async () => {
    const { api } = await renderLogMealSheet();

    await pressButton('Search foods or add calories');
    await pressButton('Enter calories yourself');
    await fillField('Calories', '650');
    await pressButton('Done');
    await pressButton('Save meal');

    const { items } = await waitForRequestBody(api, 'POST /meals');
    expect(items).toMatchObject([{ name: 'Quick add', kcal: 650, proteinG: null }]);
  });
});

describe('saving', () => {
  it('saves the chosen time', async () => {
    const { api } = await renderLogMealSheet();
    await submitText();

    await pressButton(/^Change time/);
    await pressButton(/^Time,/);
    fireEvent(screen.getByTestId('dateTimePicker'), 'confirm', new Date('2027-01-06T08:10:00Z'));
    await pressButton('Save meal');

    expect((await waitForRequestBody(api, 'POST /meals')).eatenAt).toBe('2027-01-06T08:10:00.000Z');
  });

  it('asks before discarding typed text', async () => {
    await renderLogMealSheet();
    await fillField('What did you eat?', 'soup');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('repeats a recent meal without parsing it', async () => {
    const suggestions = { frequent: [], recent: [{ meal: buildStoredMeal(), logCount: 1 }] };
    const { api } = await renderLogMealSheet({
      handlers: { 'GET /meals/suggestions': suggestions },
    });

    await pressButton(/^Oatmeal/);
    await pressButton('Save meal');

    expect((await waitForRequestBody(api, 'POST /meals')).items).toMatchObject([buildFoodItem()]);
    expect(api.listRequests('POST /meals/parse')).toEqual([]);
  });

  it('saves a template under its id', async () => {
    const { id, items } = buildStoredMeal();
    const { api } = await renderLogMealSheet({
      params: { template: { id, items, method: 'chat' } },
    });

    await pressButton('Save meal');

    expect((await waitForRequestBody(api, 'POST /meals')).id).toBe(id);
  });

  it('estimates and confirms a draft that has no items', async () => {
    const meal = buildStoredMeal({ status: 'draft', text: 'rice and an egg', items: [] });
    const { api } = await renderLogMealSheet({ params: { meal } });
    await screen.findByText('Rice');

    await pressButton('Save meal');

    const body = await waitForRequestBody(api, 'PATCH /meals/:id');
    expect(body).toMatchObject({ status: 'saved', items: [{ name: 'Rice' }, { name: 'Egg' }] });
  });
});

describe('at the weekly limit', () => {
  it('says so before any input', async () => {
    await renderLogMealSheet({ home: homeAtLimit });

    expect(await screen.findByText('They reset on Monday. Pro has no limit.')).toBeOnTheScreen();
  });

  it('opens the Paywall and sends nothing', async () => {
    const { api } = await renderLogMealSheet({ home: homeAtLimit });
    await submitText();

    await pressButton('Save meal');

    expect(getCurrentRouteName()).toBe('Paywall');
    expect(api.listRequests('POST /meals')).toEqual([]);
  });

  it('saves an edit of a saved meal', async () => {
    const { api } = await renderLogMealSheet({
      home: homeAtLimit,
      params: { meal: buildStoredMeal() },
    });

    await pressButton('Less Oatmeal');
    await pressButton('Save changes');

    expect((await waitForRequestBody(api, 'PATCH /meals/:id')).items).toMatchObject([{ kcal: 83 }]);
  });
});
