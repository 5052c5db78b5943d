import { Linking, Share } from 'react-native';
import { openLink, openSettings, share } from '../otherApps';

const CALL = 'tel:+971501234567';

test('tells whether an app took the link', async () => {
  Linking.openURL
    .mockResolvedValueOnce(true)
    .mockResolvedValueOnce(false)
    .mockRejectedValueOnce(new Error('Unable to open URL'));

  expect(await openLink(CALL)).toBe(true);
  expect(await openLink(CALL)).toBe(false);
  expect(await openLink(CALL)).toBe(false);
  expect(Linking.openURL).toHaveBeenCalledWith(CALL);
});

test("opens the app's page in Settings", async () => {
  await openSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('closing the share sheet is no failure', async () => {
  jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: Share.dismissedAction });

  await expect(share('A villa')).resolves.toBeUndefined();
  expect(Share.share).toHaveBeenCalledWith({ message: 'A villa' });
});
