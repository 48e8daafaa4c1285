import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { stubApi } from '../../../test/jest/apiStub';
import { SERVER, USER } from '../../../test/jest/fixtures';
import { pressButton } from '../../../test/jest/press';
import { renderScreen } from '../../../test/jest/render';
import { ServerInfoScreen } from './ServerInfo';

test("shows the server's current version", async () => {
  stubApi({ 'GET /info': { ...SERVER, version: '2.1.0' } });

  await renderScreen(ServerInfoScreen);

  expect(await screen.findByText('Version 2.1.0')).toBeOnTheScreen();
});

test('opens the admin page for an administrator', async () => {
  stubApi({ 'GET /me': { ...USER, isAdmin: true } });
  Linking.openURL.mockResolvedValue();
  await renderScreen(ServerInfoScreen);

  await pressButton('Open admin page');

  expect(Linking.openURL).toHaveBeenCalledWith(`${SERVER.baseUrl}/admin`);
});
