import { respondWithCoachReply } from './coach-reply.responder.js';
import type { Responder } from './completion-request.js';
import { respondWithFoodEstimates } from './food-estimates.responder.js';
import { respondWithMealPhoto } from './meal-photo.responder.js';
import { respondWithMenuDishes } from './menu-dishes.responder.js';

/** Keyed by the schema name of the request. */
export const RESPONDERS = new Map<string, Responder>([
  ['coach_reply', respondWithCoachReply],
  ['food_estimates', respondWithFoodEstimates],
  ['meal_photo', respondWithMealPhoto],
  ['menu_dishes', respondWithMenuDishes],
]);
