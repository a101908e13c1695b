import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../../../test/support/createTestServices';
import { pressButton, renderApp } from '../../../../test/support/renderApp';

it('leads to sign-in after three slides', async () => {
  renderApp({ services: createTestServices({ isSignedIn: false }) });

  for (let slideIndex = 0; slideIndex < 3; slideIndex++) await pressButton('Next');

  expect(await screen.findByText('Sign up or sign in')).toBeOnTheScreen();
});

it('is not shown again after Skip', async () => {
  const { services } = renderApp({ services: createTestServices({ isSignedIn: false }) });
  await pressButton('Skip');
  screen.unmount();

  renderApp({ services });

  expect(await screen.findByText('Sign up or sign in')).toBeOnTheScreen();
});
