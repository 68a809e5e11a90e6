import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

import { ApiError } from '@/core/api/apiError';

import { press, setOffline } from './support/actions';
import { composeText } from './support/flows';
import { COMPOSE_FIELD, getAlert, getButton, getHeading } from './support/queries';
import { buildWorkStep } from '../support/steps';

const PROMPT = 'Twenty seconds of burpees';
const GENERATED_WORKOUT = { name: 'Burpee blast', type: 'custom', steps: [buildWorkStep()] };

/** Types the prompt. The API then answers only when `sendResponse` is called. */
async function composeWithPendingResponse() {
  const { services } = await composeText(PROMPT);
  let resolveResponse;
  services.api.generateWorkout.mockReturnValue(
    new Promise((resolve) => (resolveResponse = resolve)),
  );
  return {
    generateWorkout: services.api.generateWorkout,
    sendResponse: () => act(async () => resolveResponse(GENERATED_WORKOUT)),
  };
}

async function failGeneration(reason) {
  const app = await composeText(PROMPT);
  app.services.api.generateWorkout.mockRejectedValueOnce(new ApiError(reason));
  await press('Generate');
  return app;
}

it('says that the text goes to an outside AI service', async () => {
  await composeText(PROMPT);

  expect(screen.getByText(/outside AI service/)).toBeOnTheScreen();
});

it('is disabled for blank text', async () => {
  await composeText('  ');

  expect(getButton('Generate')).toBeDisabled();
});

it('is disabled above 2,000 characters, and says so', async () => {
  await composeText('a'.repeat(2_001));

  expect(getButton('Generate')).toBeDisabled();
  expect(screen.getByText(/up to 2,000 characters. This text has 2,001/)).toBeOnTheScreen();
});

it('shows a spinner until the response opens the Editor', async () => {
  const { sendResponse } = await composeWithPendingResponse();

  await press('Generate');
  expect(getHeading('Building your workout')).toBeOnTheScreen();

  await sendResponse();
  expect(getButton('Burpee blast')).toBeOnTheScreen();
  expect(
    screen.queryByText('Building your workout', { includeHiddenElements: true }),
  ).not.toBeOnTheScreen();
});

it('sends one request for a double tap', async () => {
  const { generateWorkout } = await composeWithPendingResponse();
  const button = getButton('Generate');

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(generateWorkout).toHaveBeenCalledTimes(1);
});

it.each([
  ['Cancel', 'New workout'],
  ['Back', 'Setcall'],
])('aborts the request on %s and ignores a late response', async (buttonName, expectedTitle) => {
  const { generateWorkout, sendResponse } = await composeWithPendingResponse();
  await press('Generate');

  await press(buttonName);
  await sendResponse();

  const [, signal] = generateWorkout.mock.lastCall;
  expect(signal.aborted).toBe(true);
  expect(getHeading(expectedTitle)).toBeOnTheScreen();
});

it('cancels on the close request that Android Back sends to the spinner', async () => {
  await composeWithPendingResponse();
  await press('Generate');

  await fireEventAsync(getHeading('Building your workout'), 'requestClose');

  expect(screen.queryByText('Building your workout')).not.toBeOnTheScreen();
});

it.each([
  ['notUnderstood', "Couldn't understand that workout — try rephrasing"],
  ['timeout', 'That took too long'],
  ['network', "Couldn't reach Setcall"],
  ['rateLimited', 'Too many requests right now'],
  ['tooLarge', 'That was too long to send'],
  ['server', 'Something went wrong on our side'],
])('explains the failure "%s" and keeps the text', async (reason, message) => {
  await failGeneration(reason);

  expect(getAlert(message)).toBeOnTheScreen();
  expect(getButton('Try again')).toBeOnTheScreen();
  expect(getButton('Build manually')).toBeOnTheScreen();
  expect(screen.getByLabelText(COMPOSE_FIELD)).toHaveDisplayValue(PROMPT);
});

it('sends the prompt again on "Try again"', async () => {
  const { services } = await failGeneration('timeout');
  services.api.generateWorkout.mockResolvedValue(GENERATED_WORKOUT);

  await press('Try again');

  expect(getButton('Burpee blast')).toBeOnTheScreen();
});

it('shows the Offline banner only while there is no connection', async () => {
  const { device } = await composeText(PROMPT);

  await setOffline(device, true);
  expect(getAlert('Offline')).toBeOnTheScreen();

  await setOffline(device, false);
  expect(screen.queryByText('Offline')).not.toBeOnTheScreen();
});

it('removes the Offline banner of a refused Generate on reconnection', async () => {
  const { device } = await composeText(PROMPT);
  await setOffline(device, true);
  await press('Generate');

  await setOffline(device, false);

  expect(screen.queryByText('Offline')).not.toBeOnTheScreen();
});
