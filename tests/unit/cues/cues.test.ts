import * as Speech from 'expo-speech';

import { VOICE_CHARACTERS } from '@/core/settings';
import { createSpeechService } from '@/services/speech';

import { buildSetStep, buildWorkStep } from '../../support/steps';
import { advanceTime, installFakeClock, launchApp, launchRun } from '../support/testApp';

jest.mock('react-native', () => ({ AppState: {}, Platform: { OS: 'android' } }));
jest.mock('expo-speech', () => ({
  speak: jest.fn(),
  stop: jest.fn(),
  getAvailableVoicesAsync: async () => [],
}));

/** Work 0–20 s, rest 20–30 s, work 30–50 s. */
const INTERVALS = [buildWorkStep({ repeat: 2, restAfterSec: 10 })];

installFakeClock();

async function completeRun(steps, settings) {
  const app = await launchRun(steps, settings);
  await advanceTime(200);
  return app;
}

function listTimes(log, value) {
  return log.filter((entry) => entry[1] === value).map(([timeSec]) => timeSec);
}

function listSoundsExceptBeeps(app) {
  return app.soundLog.filter(([, sound]) => sound !== 'beep').map((entry) => entry.join(' '));
}

describe('sounds', () => {
  it('beeps at 3, 2 and 1 s before each change', async () => {
    const app = await completeRun(INTERVALS);

    expect(listTimes(app.soundLog, 'beep')).toEqual([
      -3, -2, -1, 17, 18, 19, 27, 28, 29, 47, 48, 49,
    ]);
  });

  it('has distinct sounds for work, rest and finish', async () => {
    const app = await completeRun(INTERVALS);

    expect(listSoundsExceptBeeps(app)).toEqual(['0 work', '20 rest', '30 work', '50 finish']);
  });

  it.each([
    ['the finish', [], []],
    ['a cool-down', [buildWorkStep({ kind: 'cooldown' })], ['100 finish']],
  ])(
    'rings at both ends of each round before %s, and warns at 10 s',
    async (_name, laterSteps, laterSounds) => {
      const rounds = buildWorkStep({ kind: 'round', durationSec: 30, repeat: 2, restAfterSec: 20 });

      const app = await completeRun([rounds, ...laterSteps]);

      const roundSounds = ['0 bell', '20 warning', '30 bell', '50 bell', '70 warning', '80 bell'];
      expect(listSoundsExceptBeeps(app)).toEqual([...roundSounds, ...laterSounds]);
    },
  );

  it('counts down again after +15 s', async () => {
    const app = await launchRun(INTERVALS);
    await advanceTime(27.5);

    await app.sendCommand('adjustRest', { deltaSec: 15 });
    await advanceTime(17.5);

    expect(listTimes(app.soundLog, 'beep').slice(-4)).toEqual([27, 42, 43, 44]);
  });

  it('repeats no cue after a pause', async () => {
    const app = await launchRun(INTERVALS);
    await advanceTime(17);

    await app.sendCommand('pause');
    await advanceTime(100);
    await app.sendCommand('resume');
    await advanceTime(3);

    expect(listTimes(app.soundLog, 'beep')).toEqual([-3, -2, -1, 17, 118, 119]);
  });
});

describe('speech', () => {
  it('speaks each label, and the next exercise during a rest', async () => {
    const app = await completeRun(INTERVALS);

    expect(app.speechLog).toEqual([
      [-3, 'Get ready'],
      [0, 'Burpees'],
      [20, 'Rest'],
      [20, 'Next: Burpees'],
      [30, 'Burpees'],
      [50, 'Workout complete'],
    ]);
  });

  it.each([
    ['work', 60, [30]],
    ['work', 59, []],
    ['rest', 60, []],
  ])('in a %s step of %i s, says Halfway at %j', async (kind, durationSec, expectedTimesSec) => {
    const app = await completeRun([buildWorkStep({ kind, durationSec })]);

    expect(listTimes(app.speechLog, 'Halfway')).toEqual(expectedTimesSec);
  });

  it('says Switch sides between the sides of a timed set', async () => {
    const app = await completeRun([buildSetStep({ reps: null, durationSec: 30, isPerSide: true })]);

    expect(listTimes(app.speechLog, 'Switch sides')).toEqual([30]);
  });

  it('never lets a lesser cue interrupt a label', async () => {
    const app = await launchRun([buildWorkStep({ durationSec: 60, repeat: 2, restAfterSec: 10 })]);

    await advanceTime(60);

    expect(app.listUtterances().slice(1)).toMatchObject([
      { text: 'Burpees', whenBusy: 'interrupt' },
      { text: 'Halfway', whenBusy: 'skip' },
      { text: 'Rest', whenBusy: 'interrupt' },
      { text: 'Next: Burpees', whenBusy: 'queue' },
    ]);
  });

  it.each(['pause', 'end'])('stops on %s', async (type) => {
    const app = await launchRun(INTERVALS);

    await app.sendCommand(type);

    expect(app.services.speech.stop).toHaveBeenCalled();
    expect(app.speechLog.at(-1)).toEqual([0, 'Burpees']);
  });

  it('announces a segment that was reached while paused on resume', async () => {
    const app = await launchRun(INTERVALS);
    await app.sendCommand('pause');
    await app.sendCommand('skip');
    await advanceTime(40);

    await app.sendCommand('resume');

    expect(listTimes(app.speechLog, 'Rest')).toEqual([40]);
  });

  it('gives any two characters a pitch or rate that differs by 0.15 or more', async () => {
    const voices = [];
    for (const voiceCharacter of VOICE_CHARACTERS) {
      const [{ pitch, rate }] = (await launchRun(INTERVALS, { voiceCharacter })).listUtterances();
      for (const voice of voices) {
        const difference = Math.max(Math.abs(voice.pitch - pitch), Math.abs(voice.rate - rate));
        expect(difference).toBeGreaterThanOrEqual(0.15);
      }
      voices.push({ pitch, rate });
    }
  });

  it('keeps sounds and timing when the speech engine fails', async () => {
    Speech.speak.mockImplementation(() => {
      throw new Error('The speech engine is shut down');
    });
    const app = await launchApp({ serviceOverrides: { speech: createSpeechService() } });

    await app.startRun(INTERVALS);
    await advanceTime(50);

    expect(Speech.speak).toHaveBeenCalled();
    expect(listSoundsExceptBeeps(app)).toEqual(['0 work', '20 rest', '30 work', '50 finish']);
  });
});

describe('settings', () => {
  it.each(['light', 'strong'])('pulses with every sound at strength %s', async (haptics) => {
    const app = await completeRun(INTERVALS, { haptics });

    expect(app.hapticLog).toEqual(app.soundLog.map(([timeSec]) => [timeSec, haptics]));
  });

  it.each([
    [{ voiceOn: false }, 0, 16, 16],
    [{ beepsOn: false }, 6, 0, 16],
    [{ voiceOn: false, beepsOn: false }, 0, 0, 16],
    [{ haptics: 'off' }, 6, 16, 0],
  ])('%j gives %i utterances, %i sounds and %i pulses', async (settings, ...expectedCounts) => {
    const { speechLog, soundLog, hapticLog } = await completeRun(INTERVALS, settings);

    expect([speechLog.length, soundLog.length, hapticLog.length]).toEqual(expectedCounts);
  });
});
