/** Stands in for expo-audio, which needs its native module at import. */

export const createAudioPlayer = jest.fn();
export const requestRecordingPermissionsAsync = jest.fn();
export const setAudioModeAsync = jest.fn();
export const setIsAudioActiveAsync = jest.fn();
export const AudioModule = { AudioRecorder: jest.fn() };

export function createMockPlayer(source) {
  let statusListener;
  const player = {
    source,
    playing: false,
    play: jest.fn(() => (player.playing = true)),
    pause: jest.fn(() => (player.playing = false)),
    seekTo: jest.fn(),
    release: jest.fn(),
    setActiveForLockScreen: jest.fn(),
    updateLockScreenMetadata: jest.fn(),
    clearLockScreenControls: jest.fn(),
    addListener: (_eventName, listener) => (statusListener = listener),
    emitStatus: (status) => statusListener({ playing: player.playing, isLoaded: true, ...status }),
    /** Starts or pauses playback as the operating system would. */
    setPlayingNatively(isPlaying) {
      player.playing = isPlaying;
      player.emitStatus();
    },
  };
  return player;
}

export function createMockRecorder(uri) {
  let statusListener;
  const recorder = {
    uri,
    isRecording: false,
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(() => (recorder.isRecording = true)),
    stop: jest.fn(async () => (recorder.isRecording = false)),
    getStatus: jest.fn(() => ({ isRecording: recorder.isRecording, durationMillis: 0 })),
    release: jest.fn(),
    addListener: (_eventName, listener) => (statusListener = listener),
    emitFinish: (status) =>
      statusListener({ isFinished: true, hasError: false, error: null, url: uri, ...status }),
  };
  return recorder;
}
