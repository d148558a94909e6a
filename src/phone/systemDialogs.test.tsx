import { Alert } from 'react-native';
import { systemDialogs } from './systemDialogs';

function askToDelete() {
  const alert = jest.spyOn(Alert, 'alert').mockImplementation();
  const answer = systemDialogs.confirm({ title: 'Delete Pi?', message: '', action: 'Delete' });
  const [, , buttons, { onDismiss }] = alert.mock.lastCall;
  const tap = text => buttons.find(button => button.text === text).onPress();
  return { answer, tap, dismiss: onDismiss };
}

test('the action button agrees', async () => {
  const { answer, tap } = askToDelete();

  tap('Delete');

  expect(await answer).toBe(true);
});

test('Cancel refuses', async () => {
  const { answer, tap } = askToDelete();

  tap('Cancel');

  expect(await answer).toBe(false);
});

test("Android's back button refuses", async () => {
  const { answer, dismiss } = askToDelete();

  dismiss();

  expect(await answer).toBe(false);
});
