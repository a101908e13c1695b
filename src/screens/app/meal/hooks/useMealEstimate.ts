import { useMutation } from '@tanstack/react-query';
import { AxiosError, isAxiosError } from 'axios';
import type { Dispatch } from 'react';
import { getErrorCode, isConnectionError } from '@/api/errors';
import { parseMeal, uploadPhoto } from '@/api/generated/client';
import { useServices } from '@/contexts/ServicesContext';
import type { MealFormAction } from '../lib/reduceMealForm';
import type { EstimateFailure, EstimateRequest } from '../logMeal.types';

/** Longer than the server's own limits: 20 seconds for the model, then 25 for OCR. */
const REQUEST_OPTIONS = { timeout: 50_000 };

interface MealEstimate {
  isEstimating: boolean;
  startEstimate: (request: EstimateRequest) => void;
  /** Discards the result of the estimate in progress. */
  cancelEstimate: () => void;
}

function toEstimateFailure(error: unknown): EstimateFailure {
  if (isAxiosError(error) && error.code === AxiosError.ECONNABORTED) return 'timeout';
  if (isConnectionError(error)) return 'offline';
  const code = getErrorCode(error);
  return code === 'rate_limited' || code === 'unsupported_image' ? code : 'failed';
}

/** Uploads a request's photo if necessary, has it parsed, and dispatches the outcome. */
export function useMealEstimate(dispatch: Dispatch<MealFormAction>): MealEstimate {
  const { photoStorage } = useServices();
  const uploadMutation = useMutation({
    mutationFn: async (localUri: string) =>
      uploadPhoto({ file: await photoStorage.createFormPart(localUri) }, REQUEST_OPTIONS),
  });
  const parseMutation = useMutation({
    mutationFn: ({ method, text, photo }: EstimateRequest) =>
      parseMeal({ method, text: text || undefined, photoUrl: photo?.photoUrl }, REQUEST_OPTIONS),
  });

  function reportFailure(error: unknown): void {
    dispatch({ type: 'changeFields', changes: { failure: toEstimateFailure(error) } });
  }

  function startEstimate(request: EstimateRequest): void {
    const { method, photo } = request;
    if (!photo?.localUri || photo.photoUrl) {
      parseMutation.mutate(request, {
        onSuccess: (result) => dispatch({ type: 'applyEstimate', method, result }),
        onError: reportFailure,
      });
      return;
    }
    uploadMutation.mutate(photo.localUri, {
      onSuccess({ photoUrl }) {
        const uploadedPhoto = { ...photo, photoUrl };
        dispatch({
          type: 'setPhoto',
          subject: method === 'menu' ? 'menu' : 'meal',
          photo: uploadedPhoto,
        });
        startEstimate({ ...request, photo: uploadedPhoto });
      },
      onError: reportFailure,
    });
  }

  return {
    isEstimating: uploadMutation.isPending || parseMutation.isPending,
    startEstimate,
    cancelEstimate(): void {
      uploadMutation.reset();
      parseMutation.reset();
    },
  };
}
