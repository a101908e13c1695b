import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildTokens } from '../../../../test/support/builders';
import { pressButton, renderScreen } from '../../../../test/support/renderApp';

describe('Export', () => {
  async function openExport(downloadAndShareFile) {
    const tokens = buildTokens();
    const { services } = await renderScreen('Settings', {
      params: { screen: 'Export' },
      handlers: { 'POST /auth/refresh': tokens },
    });
    Object.assign(services.files, { downloadAndShareFile });
    return tokens;
  }

  it('downloads the archive with a fresh access token', async () => {
    const downloads = [];
    const { accessToken } = await openExport(async (download) => downloads.push(download));

    await pressButton('Export my data');

    const expected = {
      fileName: 'trendward-2027-01-06.zip',
      headers: { Authorization: `Bearer ${accessToken}` },
    };
    await waitFor(() => expect(downloads).toMatchObject([expected]));
  });

  it('says when the download fails', async () => {
    await openExport(() => Promise.reject(new Error('Download failed')));

    await pressButton('Export my data');

    expect(await screen.findByText(/The export didn't finish/)).toBeOnTheScreen();
  });
});

describe('Delete account', () => {
  async function answerConfirmation(answer, handlers = {}) {
    const result = await renderScreen('Settings', {
      params: { screen: 'DeleteAccount' },
      handlers,
    });
    const memberStore = result.services.storage.openStore('member-account-1');
    memberStore.set('savedPlace', 'Cafe');
    await pressButton('Delete my account');
    await pressButton(answer);
    return { ...result, memberStore };
  }

  it('sends nothing when the member keeps the account', async () => {
    const { api } = await answerConfirmation('Keep my account');

    expect(api.listRequests('DELETE /me')).toEqual([]);
  });

  it("erases the phone's data", async () => {
    const { memberStore } = await answerConfirmation('Delete for good', { 'DELETE /me': null });

    await screen.findAllByText('Your account has been deleted');
    expect(memberStore.getAllKeys()).toEqual([]);
  });

  it("keeps the phone's data when the request fails", async () => {
    const { memberStore } = await answerConfirmation('Delete for good');

    await screen.findByRole('alert', { name: 'Needs connection' });
    expect(memberStore.getString('savedPlace')).toBe('Cafe');
  });
});

describe('Sign out', () => {
  it('warns about an unsynced log', async () => {
    await renderScreen('LogWeight');
    fireEvent.changeText(await screen.findByLabelText('Weight in kg'), '81');
    await pressButton('Save weight');
    await pressButton('Settings');

    await pressButton('Sign out');

    expect(await screen.findByText(/signing out erases it/)).toBeOnTheScreen();
  });
});
