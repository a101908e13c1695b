import { screen } from '@testing-library/react-native';
import { getPermissionSetting } from '../../../../dev/standIns/fakePermission';
import { pressButton, renderScreen } from '../../../../test/support/renderApp';

it('moves to the next permission after a grant', async () => {
  const { services } = await renderScreen('Permissions');

  await pressButton('Continue');

  expect(await screen.findByText('Just say what you ate')).toBeOnTheScreen();
  expect(await services.camera.permission.getStatus()).toBe('granted');
});

it('does not prompt on Skip', async () => {
  const { services } = await renderScreen('Permissions');

  await pressButton('Skip');

  expect(await screen.findByText('Just say what you ate')).toBeOnTheScreen();
  expect(await services.camera.permission.getStatus()).toBe('undetermined');
});

it('offers the system settings and the manual alternative after a permanent denial', async () => {
  await renderScreen('Permissions');
  getPermissionSetting('camera', 'answer').set('blocked');

  await pressButton('Continue');

  expect(await screen.findByText(/by typing what you ate/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open phone settings' })).toBeOnTheScreen();
});

it('lets the member go on after a request fails', async () => {
  const { services } = await renderScreen('Permissions');
  jest.spyOn(services.camera.permission, 'request').mockRejectedValue(new Error('No activity'));
  await pressButton('Continue');

  await pressButton('Next');

  expect(await screen.findByText('Just say what you ate')).toBeOnTheScreen();
});
