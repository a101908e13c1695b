import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import checkIns from './en/checkIns.json';
import coach from './en/coach.json';
import common from './en/common.json';
import errors from './en/errors.json';
import fitness from './en/fitness.json';
import forecast from './en/forecast.json';
import home from './en/home.json';
import insights from './en/insights.json';
import intro from './en/intro.json';
import meal from './en/meal.json';
import onboarding from './en/onboarding.json';
import paywall from './en/paywall.json';
import permissions from './en/permissions.json';
import profile from './en/profile.json';
import restaurants from './en/restaurants.json';
import review from './en/review.json';
import settings from './en/settings.json';
import signIn from './en/signIn.json';
import timeline from './en/timeline.json';
import weight from './en/weight.json';

const translation = {
  checkIns,
  coach,
  common,
  errors,
  fitness,
  forecast,
  home,
  insights,
  intro,
  meal,
  onboarding,
  paywall,
  permissions,
  profile,
  restaurants,
  review,
  settings,
  signIn,
  timeline,
  weight,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export const i18n = i18next.use(initReactI18next);

void i18n.init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would corrupt them.
  interpolation: { escapeValue: false },
});
