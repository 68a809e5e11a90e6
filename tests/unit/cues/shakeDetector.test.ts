import { createShakeDetector } from '@/core/cues/shakeDetector';

// Each synthetic motion maps a time in seconds to an acceleration in g. Gravity is +1 on y.

function getSine(frequencyHz, timeSec) {
  return Math.sin(2 * Math.PI * frequencyHz * timeSec);
}

/** Peaks at 3.5 g on each footfall and is weightless between two. */
function getFootfallG(stepsPerSec, timeSec) {
  return 3.5 * Math.max(0, getSine(stepsPerSec, timeSec));
}

const SHAKES = {
  'a slow shake': (timeSec) => ({ x: 2.5 * getSine(3.3, timeSec), y: 1, z: 0 }),
  'a fast shake': (timeSec) => ({ x: 0, y: 1, z: 3 * getSine(5, timeSec) }),
  'a vertical shake': (timeSec) => ({ x: 0, y: 1 + 4 * getSine(4.5, timeSec), z: 0 }),
};

const OTHER_MOTIONS = {
  running: (timeSec) => ({ x: 0.8 * getSine(3, timeSec + 0.1), y: getFootfallG(3, timeSec), z: 0 }),
  'an arm swing': (timeSec) => ({ x: 3 * getSine(1.5, timeSec), y: 1, z: 0 }),
  'a sprint with the phone in hand': (timeSec) => ({
    x: 5 * getSine(2.5, timeSec),
    y: getFootfallG(5, timeSec + 0.05),
    z: 0,
  }),
  'one bump with its vibration': (timeSec) => ({
    x: 8 * Math.exp(-10 * timeSec) * getSine(18, timeSec),
    y: 1,
    z: 0,
  }),
};

const PHASES_SEC = Array.from({ length: 40 }, (_, index) => index / 100);

function detectsShake(getAcceleration, sampleRateHz, startSec, durationSec) {
  const detectShake = createShakeDetector();
  const timesSec = Array.from(
    { length: durationSec * sampleRateHz },
    (_, index) => startSec + index / sampleRateHz,
  );
  return timesSec.some((timeSec) => detectShake(getAcceleration(timeSec), timeSec * 1_000));
}

it.each(Object.entries(SHAKES))('detects %s within 1.5 s', (_name, motion) => {
  const failingRatesHz = [50, 25, 16].filter((rateHz) =>
    PHASES_SEC.some((startSec) => !detectsShake(motion, rateHz, startSec, 1.5)),
  );

  expect(failingRatesHz).toEqual([]);
});

it.each(Object.entries(OTHER_MOTIONS))('ignores %s', (_name, motion) => {
  const failingRatesHz = [50, 25, 16, 10, 5].filter((rateHz) =>
    PHASES_SEC.some((startSec) => detectsShake(motion, rateHz, startSec, 10)),
  );

  expect(failingRatesHz).toEqual([]);
});
