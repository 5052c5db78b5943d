import { fireEvent, screen } from '@testing-library/react-native';
import { app, open, press, server } from './support/phone';

const bug = new Error('A bug');

test('an unexpected failure of a payment is reported under payment', async () => {
  const reportCrash = jest.fn();
  await open(
    app({ reportCrash, cardEntry: { collect: () => Promise.reject(bug) } }),
    'TopUp',
    { amountAED: 300 },
  );
  await press('Pay by card');
  expect(reportCrash.mock.calls).toEqual([[bug, 'payment']]);
});

test('an unexpected failure of sign-in is reported under sign-in, and a typing slip is not', async () => {
  const reportCrash = jest.fn();
  server.userId = null;
  await open(app({ reportCrash }), 'SignIn');
  await press('Send code');
  fireEvent.changeText(
    screen.getByLabelText('Mobile number or e-mail'),
    '0501234567',
  );
  await press('Send code');
  // The server's answer holds no token.
  fireEvent.changeText(screen.getByLabelText('6-digit code'), '123456');
  await press('Continue');
  expect(reportCrash.mock.calls).toEqual([[expect.any(TypeError), 'sign-in']]);
});
