import fc from 'fast-check';

import { crashReportSchema, createCrashReport, SCREEN_NAMES } from '@/core/api/crashReport';

const context = { screen: 'Run', platform: 'ios', appVersion: '1.0.0' };

function buildError(message, stackLines) {
  const error = new TypeError(message);
  error.stack = [String(error), ...stackLines.map((stackLine) => `    ${stackLine}`)].join('\n');
  return error;
}

function getFrames(error) {
  return createCrashReport(error, context).frames;
}

describe('createCrashReport', () => {
  it('holds the error class, the frames and the context', () => {
    const error = buildError('Bench press', ['at tick (address at index.android.bundle:1:4200)']);

    expect(createCrashReport(error, context)).toEqual({
      errorClass: 'TypeError',
      frames: ['index.android.bundle:1:4200'],
      ...context,
    });
  });

  it('reads the stack of a thrown error', () => {
    expect(getFrames(new Error('Bench press'))[0]).toMatch(/^crashReport\.test\.ts:\d+:\d+$/);
  });

  it.each([
    [
      'an iOS release',
      'at tick (address at /var/containers/Bundle/Application/5F1C-77AB/Set call.app/main.jsbundle:1:90)',
      'main.jsbundle:1:90',
    ],
    [
      'a Hermes development',
      'at tick (http://192.0.2.7:8081/index.ts.bundle//&platform=ios&app=a/b:120:8)',
      'index.ts.bundle:120:8',
    ],
    [
      'a named V8',
      'at async Object.tick [as Squat] (http://localhost:8081/index.bundle?platform=web:7:21)',
      'index.bundle:7:21',
    ],
    ['an anonymous V8', 'at http://localhost:8081/static/index-9f.js:7:21', 'index-9f.js:7:21'],
    ['a Windows', 'at tick (C:\\Users\\Ada Byron\\run.ts:3:4)', 'run.ts:3:4'],
  ])('keeps only the file name and position of %s frame', (_format, stackLine, expectedFrame) => {
    expect(getFrames(buildError('failed', [stackLine]))).toEqual([expectedFrame]);
  });

  it.each([
    'at forEach (native)',
    'at Array.map (<anonymous>)',
    '... skipping 12 frames',
    'at tick (http://adas-laptop.local:12:3)',
  ])('omits "%s", which names no source file', (stackLine) => {
    expect(getFrames(buildError('failed', [stackLine]))).toEqual([]);
  });

  it('omits message lines that have the form of a frame', () => {
    const error = buildError('Invalid\n    at Squat (diary.js:1:2)', ['at tick (main.js:3:4)']);

    expect(getFrames(error)).toEqual(['main.js:3:4']);
  });

  it('has no frames when the message was replaced after the stack was captured', () => {
    const error = buildError('Invalid\n    at Squat (diary.js:1:2)', ['at tick (main.js:3:4)']);
    error.message = 'Replaced';

    expect(getFrames(error)).toEqual([]);
  });

  it('returns the same frames for any message', () => {
    const messageLine = fc.oneof(fc.string(), fc.constant('    at Squat (diary.js:1:2)'));

    fc.assert(
      fc.property(fc.array(messageLine), (messageLines) => {
        const error = buildError(messageLines.join('\n'), ['at tick (main.js:3:4)']);

        expect(getFrames(error)).toEqual(['main.js:3:4']);
      }),
    );
  });

  it('takes the error class from the constructor, not from the writable name', () => {
    class StorageError extends Error {}
    const error = Object.assign(new StorageError(), { name: 'Squat' });

    expect(createCrashReport(error, context).errorClass).toBe('StorageError');
  });

  it.each(['Bench press', null, { name: 'Squat', stack: '\n    at x (diary.js:1:2)' }])(
    'holds nothing of the thrown value %j',
    (thrownValue) => {
      const report = createCrashReport(thrownValue, context);

      expect(report).toEqual({ errorClass: 'NonError', frames: [], ...context });
    },
  );

  it('truncates a deep stack to a valid report', () => {
    const error = buildError('overflow', new Array(500).fill('at tick (main.js:3:4)'));

    expect(crashReportSchema.parse(createCrashReport(error, context)).frames).toHaveLength(30);
  });
});

describe('crashReportSchema', () => {
  const report = { errorClass: 'TypeError', frames: ['main.jsbundle:1:90'], ...context };

  it.each(SCREEN_NAMES)('accepts a report from %s', (screen) => {
    expect(crashReportSchema.safeParse({ ...report, screen }).success).toBe(true);
  });

  it.each([
    { message: 'Bench press' },
    { errorClass: 'Bench press' },
    { frames: ['Bench press'] },
    { frames: ['/data/user/0/main.jsbundle:1:90'] },
    { screen: 'Leg day' },
    { platform: 'Pixel 9' },
    { appVersion: '1.0.0 Ada' },
  ])('rejects %j', (fields) => {
    expect(crashReportSchema.safeParse({ ...report, ...fields }).success).toBe(false);
  });
});
