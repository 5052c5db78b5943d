import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { EnvironmentContext } from '../../../context/EnvironmentContext';
import { LocaleProvider } from '../../../context/LocaleContext';
import { launchStore } from '../../../services/storage/stores';
import { ErrorBoundary } from '../ErrorBoundary';

test('a crash while drawing is reported once, and has a way back', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const device = { direction: 'ltr', reportCrash: jest.fn() };
  const bug = new Error('A bug');
  const Page = jest.fn(() => {
    throw bug;
  });
  await launchStore().read();

  render(
    <EnvironmentContext value={{ device }}>
      <LocaleProvider>
        <ErrorBoundary>
          <Page />
        </ErrorBoundary>
      </LocaleProvider>
    </EnvironmentContext>,
  );
  expect(screen.getByText('Something went wrong')).toBeVisible();
  expect(device.reportCrash.mock.calls).toEqual([[bug, 'screen']]);

  Page.mockReturnValue(<Text>Home</Text>);
  fireEvent.press(screen.getByText('Back to Home'));
  expect(screen.getByText('Home')).toBeVisible();
});
