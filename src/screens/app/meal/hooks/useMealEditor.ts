import { type Dispatch, useEffect, useEffectEvent, useReducer, useState } from 'react';
import { Keyboard } from 'react-native';
import type { InputMethod } from '@/api/generated/client.schemas';
import { useServices } from '@/contexts/ServicesContext';
import { useMemberStore } from '@/contexts/SessionContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useModelConsent } from '@/hooks/useModelConsent';
import type { PhotoSubject } from '@/services/camera/camera.types';
import {
  createMealForm,
  getEstimateRequest,
  hasUnsavedChanges,
  parseInputMethod,
} from '../lib/mealForm';
import { type MealFormAction, reduceMealForm } from '../lib/reduceMealForm';
import type { EstimateRequest, LogMealParams, MealForm, Page } from '../logMeal.types';
import { useMealEstimate } from './useMealEstimate';

const LAST_METHOD_KEY = 'meal.lastMethod';
const CONSENT_ANSWERED_KEY = 'meal.hasAnsweredConsent';

export interface MealEditor {
  form: MealForm;
  isDirty: boolean;
  isEstimating: boolean;
  canUseModel: boolean;
  canRequestConsent: boolean;
  dispatch: Dispatch<MealFormAction>;
  changeFields: (changes: Partial<Pick<MealForm, 'text' | 'hint' | 'eatenAt'>>) => void;
  openPage: (page: Page) => void;
  /** Returns to the items, or to the input while there is no result to show. */
  closePage: () => void;
  openInput: (inputMethod: InputMethod) => void;
  /** By default, estimates the input of the selected tab. */
  estimateMeal: (request?: EstimateRequest) => void;
  submitPhoto: (subject: PhotoSubject, localUri: string) => void;
  continueAfterConsent: (hasConsent: boolean) => void;
}

/** The state of the Log meal sheet, and the transitions between its pages. */
export function useMealEditor(params: LogMealParams): MealEditor {
  const { clock } = useServices();
  const store = useMemberStore();
  const isOnline = useIsOnline();
  const { hasLanguageModel, hasConsent } = useModelConsent();
  const [initialForm] = useState(() =>
    createMealForm(params, parseInputMethod(store.getString(LAST_METHOD_KEY)), clock.now()),
  );
  const [form, dispatch] = useReducer(reduceMealForm, initialForm);
  const { isEstimating, startEstimate, cancelEstimate } = useMealEstimate(dispatch);
  const canUseModel = hasLanguageModel && hasConsent;
  const canRequestConsent = hasLanguageModel && !hasConsent && isOnline;

  function changeFields(changes: Partial<MealForm>): void {
    dispatch({ type: 'changeFields', changes });
  }

  function openPage(page: Page): void {
    changeFields({ page });
  }

  function estimateMeal(request = getEstimateRequest(form)): void {
    Keyboard.dismiss();
    store.set(LAST_METHOD_KEY, request.method);
    const method = form.rows.some((row) => row.isSelected) ? form.method : request.method;
    changeFields({ page: { name: 'items' }, method, failure: null, note: null });
    startEstimate(request);
  }

  /** Without the model, a meal's photo waits on the input page for the member's description. */
  function estimateOrAwaitDescription(request: EstimateRequest, hasModel: boolean): void {
    if (request.method === 'photo' && !hasModel && !request.text) openPage({ name: 'input' });
    else estimateMeal(request);
  }

  const estimateEmptyDraft = useEffectEvent(() => {
    const request = getEstimateRequest(initialForm);
    if (initialForm.rows.length === 0 && (request.text || request.photo)) startEstimate(request);
  });
  useEffect(() => estimateEmptyDraft(), []);

  return {
    form,
    isDirty: hasUnsavedChanges(form, initialForm),
    isEstimating,
    canUseModel,
    canRequestConsent,
    dispatch,
    changeFields,
    openPage,
    estimateMeal,
    closePage: () => openPage({ name: form.rows.length > 0 || form.failure ? 'items' : 'input' }),
    openInput(inputMethod): void {
      cancelEstimate();
      changeFields({ page: { name: 'input' }, inputMethod, failure: null });
    },
    submitPhoto(subject, localUri): void {
      const photo = { localUri };
      dispatch({ type: 'setPhoto', subject, photo });
      if (canRequestConsent && !store.getString(CONSENT_ANSWERED_KEY))
        openPage({ name: 'consent' });
      else estimateOrAwaitDescription({ ...getEstimateRequest(form), photo }, canUseModel);
    },
    continueAfterConsent(hasModel): void {
      store.set(CONSENT_ANSWERED_KEY, 'true');
      estimateOrAwaitDescription(getEstimateRequest(form), hasModel);
    },
  };
}
