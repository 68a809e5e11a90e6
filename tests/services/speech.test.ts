import * as Speech from 'expo-speech';

import { createSpeechService } from '@/services/speech';

import {
  changeAppState,
  flushPromises,
  isAndroid,
  resetAppState,
  throwNativeError,
} from './support/phone';

jest.mock('expo-speech', () => ({
  speak: jest.fn(),
  stop: jest.fn(),
  isSpeakingAsync: jest.fn(),
  getAvailableVoicesAsync: jest.fn(),
}));

let speech, engineCalls;

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  resetAppState();
  engineCalls = [];
  Speech.speak.mockImplementation((text) => engineCalls.push(text));
  Speech.stop.mockImplementation(async () => engineCalls.push('stop()'));
  speech = createSpeechService();
});

function speakText(text, fields = {}) {
  speech.speak({ text, language: 'en', pitch: 1, rate: 1, whenBusy: 'queue', ...fields });
}

async function getSpokenOptions(fields) {
  speakText('Squat', fields);
  await flushPromises();
  return Speech.speak.mock.calls[0][1];
}

describe('options', () => {
  it('passes a region with the language on iOS only', async () => {
    const { language } = await getSpokenOptions({ language: 'de' });

    expect(language).toBe(isAndroid ? 'de' : 'de-DE');
  });

  it('passes the pitch and the rate', async () => {
    const multipliers = { pitch: 0.8, rate: 1.2 };

    expect(await getSpokenOptions(multipliers)).toMatchObject(multipliers);
  });

  it('clamps the pitch and the rate', async () => {
    expect(await getSpokenOptions({ pitch: 0.1, rate: 3 })).toMatchObject({ pitch: 0.5, rate: 2 });
  });

  it.each([
    ['active', false],
    ['inactive', true],
    ['background', true],
  ])('while %s, sets useApplicationAudioSession to %s', async (appState, expectedValue) => {
    changeAppState(appState);

    expect(await getSpokenOptions()).toMatchObject({ useApplicationAudioSession: expectedValue });
  });
});

describe('ordering', () => {
  it.each([
    ['interrupt', true, ['stop()', 'Squat']],
    ['queue', true, ['Squat']],
    ['skip', true, []],
    ['skip', false, ['Squat']],
  ])('handles whenBusy "%s" when isSpeaking is %s', async (whenBusy, isSpeaking, expectedCalls) => {
    Speech.isSpeakingAsync.mockResolvedValue(isSpeaking);

    speakText('Squat', { whenBusy });
    await flushPromises();

    expect(engineCalls).toEqual(expectedCalls);
  });

  it('skips while an accepted utterance has not started yet', async () => {
    Speech.isSpeakingAsync.mockResolvedValue(false);

    speakText('Round 1');
    speakText('Jab, cross', { whenBusy: 'skip' });
    await flushPromises();

    expect(engineCalls).toEqual(['Round 1']);
  });

  it('keeps the order of calls made in one tick', async () => {
    speakText('Rest', { whenBusy: 'interrupt' });
    speakText('Next: squat');
    speech.stop();
    await flushPromises();

    expect(engineCalls).toEqual(['stop()', 'Rest', 'Next: squat', 'stop()']);
  });

  it('continues after a failed utterance', async () => {
    Speech.speak.mockImplementationOnce(throwNativeError);

    speakText('Rest');
    speakText('Squat');
    await flushPromises();

    expect(engineCalls).toEqual(['Squat']);
  });
});

describe('getMissingLanguages', () => {
  it('lists the languages without a voice', async () => {
    const voices = ['en-GB', 'de', 'es-MX', 'fr-FR'].map((language) => ({ language }));
    Speech.getAvailableVoicesAsync.mockResolvedValue(voices);

    await expect(speech.getMissingLanguages()).resolves.toEqual(['it', 'pl']);
  });

  it('is empty when the engine lists no voices', async () => {
    Speech.getAvailableVoicesAsync.mockResolvedValue([]);

    await expect(speech.getMissingLanguages()).resolves.toEqual([]);
  });

  it('is empty when the engine fails', async () => {
    Speech.getAvailableVoicesAsync.mockRejectedValue(new Error('Engine is unavailable'));

    await expect(speech.getMissingLanguages()).resolves.toEqual([]);
  });
});
