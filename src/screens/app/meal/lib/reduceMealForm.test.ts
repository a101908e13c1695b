import { buildParsedItem, buildParsedMeal } from '../../../../../test/support/meals';
import { listCorrections } from './listCorrections';
import { createMealForm, listSelectedItems } from './mealForm';
import { scaleItem } from './mealItems';
import { reduceMealForm } from './reduceMealForm';

const egg = buildParsedItem('Egg', 72);
const toast = buildParsedItem('Toast', 92);

function buildEstimateAction(method, items) {
  return { type: 'applyEstimate', method, result: buildParsedMeal(items) };
}

function buildEditAction(item) {
  return { type: 'changeRow', key: 0, changes: { item } };
}

function applyActions(...actions) {
  return actions.reduce(reduceMealForm, createMealForm(undefined, 'chat', new Date()));
}

describe('applyEstimate', () => {
  it('replaces the items of the previous text', () => {
    const form = applyActions(
      buildEstimateAction('voice', [egg]),
      buildEstimateAction('chat', [toast]),
    );

    expect(listSelectedItems(form)).toMatchObject([{ name: 'Toast' }]);
  });

  it('keeps the items of a photo when text is added', () => {
    const form = applyActions(
      buildEstimateAction('photo', [egg]),
      buildEstimateAction('chat', [toast]),
    );

    expect(listSelectedItems(form)).toMatchObject([{ name: 'Egg' }, { name: 'Toast' }]);
  });

  it('keeps the edit of a phrase that is still in the text', () => {
    const form = applyActions(
      buildEstimateAction('chat', [egg]),
      buildEditAction({ ...egg, kcal: 90 }),
      buildEstimateAction('chat', [egg, toast]),
    );

    expect(listSelectedItems(form)).toMatchObject([{ kcal: 90 }, { kcal: 92 }]);
  });

  it('keeps the previous items when the new estimate has none', () => {
    const form = applyActions(buildEstimateAction('chat', [egg]), buildEstimateAction('chat', []));

    expect(form).toMatchObject({ failure: 'no_items', rows: [{ item: { name: 'Egg' } }] });
  });
});

describe('listCorrections', () => {
  it('lists a phrase whose kcal was edited', () => {
    const { rows } = applyActions(
      buildEstimateAction('chat', [egg, toast]),
      buildEditAction({ ...egg, kcal: 90 }),
    );

    expect(listCorrections(rows)).toMatchObject([{ phrase: 'egg', item: { kcal: 90 } }]);
  });

  it('omits a change of quantity', () => {
    const { rows } = applyActions(
      buildEstimateAction('chat', [egg]),
      buildEditAction(scaleItem(egg, 3)),
    );

    expect(listCorrections(rows)).toEqual([]);
  });

  it('omits the items of a photo', () => {
    const { rows } = applyActions(
      buildEstimateAction('photo', [egg]),
      buildEditAction({ ...egg, name: 'Tofu' }),
    );

    expect(listCorrections(rows)).toEqual([]);
  });
});
