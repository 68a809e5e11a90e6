import { act, screen } from '@testing-library/react-native';

import { ApiError } from '@/core/api/apiError';

import { press, setLifecycleStatus, setOffline } from './support/actions';
import { launchApp } from './support/app';
import { composeText } from './support/flows';
import { COMPOSE_FIELD, getAlert, getDigits } from './support/queries';

const AUDIO = { uri: 'file:///cache/dictation.m4a', name: 'dictation.m4a', type: 'audio/mp4' };

/** Makes the recorder return one recording, which the API transcribes as "ten burpees". */
function stubRecording({ recorder, api }) {
  const recording = { discard: jest.fn() };
  recording.result = new Promise((resolve) => (recording.stop = () => resolve(AUDIO)));
  recorder.startRecording.mockResolvedValue(recording);
  api.transcribeAudio.mockResolvedValue('ten burpees');
  return recording;
}

async function startDictation() {
  const app = await composeText('Warm up first');
  const recording = stubRecording(app.services);
  await press('Dictate');
  return { ...app, recording };
}

function getFieldText() {
  return screen.getByLabelText(COMPOSE_FIELD).props.value;
}

it('starts from the microphone on Home', async () => {
  const { services } = await launchApp();
  stubRecording(services);

  await press('Dictate');

  expect(screen.getByText('Listening')).toBeOnTheScreen();
  expect(services.recorder.startRecording).toHaveBeenCalledTimes(1);
});

it('shows the level and the elapsed time', async () => {
  const { services } = await startDictation();
  const [reportProgress] = services.recorder.startRecording.mock.lastCall;

  await act(async () => reportProgress({ elapsedMs: 7_400, level: 0.5 }));

  expect(screen.getByRole('img', { name: 'Recording level' })).toBeOnTheScreen();
  expect(getDigits()).toHaveTextContent('0:07');
});

it('adds the transcript to the text and deletes the recording', async () => {
  const { recording } = await startDictation();

  await press('Stop');

  expect(getFieldText()).toBe('Warm up first\nten burpees');
  expect(recording.discard).toHaveBeenCalled();
});

it('transcribes a recording that stops at the time limit', async () => {
  const { recording } = await startDictation();

  await act(async () => recording.stop());

  expect(getFieldText()).toBe('Warm up first\nten burpees');
});

it('ignores a transcript that arrives after Cancel', async () => {
  const { services } = await startDictation();
  let resolveTranscript;
  services.api.transcribeAudio.mockReturnValue(
    new Promise((resolve) => (resolveTranscript = resolve)),
  );
  await press('Stop');
  expect(screen.getByText('Transcribing')).toBeOnTheScreen();

  await press('Cancel');
  await act(async () => resolveTranscript('ten burpees'));

  expect(getFieldText()).toBe('Warm up first');
});

it.each(['Cancel', 'Back'])('deletes the recording unsent on %s', async (buttonName) => {
  const { services, recording } = await startDictation();

  await press(buttonName);

  expect(screen.queryByText('Listening')).not.toBeOnTheScreen();
  expect(recording.discard).toHaveBeenCalled();
  expect(services.api.transcribeAudio).not.toHaveBeenCalled();
});

it('deletes the recording when the app moves to the background, and says so', async () => {
  const { device, recording } = await startDictation();

  await setLifecycleStatus(device, 'background');

  expect(getAlert('Recording stopped')).toBeOnTheScreen();
  expect(recording.discard).toHaveBeenCalled();
});

it('explains silence', async () => {
  const { services } = await startDictation();
  services.api.transcribeAudio.mockResolvedValue(' ');

  await press('Stop');

  expect(getAlert("Didn't hear anything")).toBeOnTheScreen();
});

it('explains a failed upload, deletes the recording and keeps the text', async () => {
  const { services, recording } = await startDictation();
  services.api.transcribeAudio.mockRejectedValue(new ApiError('timeout'));

  await press('Stop');

  expect(getAlert('That took too long')).toBeOnTheScreen();
  expect(recording.discard).toHaveBeenCalled();
  expect(getFieldText()).toBe('Warm up first');
});

it('explains a recorder failure and records on "Try again"', async () => {
  const { services } = await composeText('');
  stubRecording(services);
  services.recorder.startRecording.mockRejectedValueOnce(new Error('Microphone is in use'));

  await press('Dictate');
  expect(getAlert("Couldn't record")).toBeOnTheScreen();

  await press('Try again');
  expect(screen.getByText('Listening')).toBeOnTheScreen();
});

it('leads from a denied permission to the system settings', async () => {
  const { services } = await composeText('');
  services.recorder.requestPermission.mockResolvedValue('denied');
  await press('Dictate');

  await press('Open settings');

  expect(services.system.openSettings).toHaveBeenCalled();
});

it('does not record while offline', async () => {
  const { services, device } = await launchApp();
  await setOffline(device, true);

  await press('Dictate');

  expect(getAlert('Offline')).toBeOnTheScreen();
  expect(services.recorder.startRecording).not.toHaveBeenCalled();
});
