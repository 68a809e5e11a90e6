import { deleteLeftoverRecordings, deleteRecording } from '@/services/audio/recordingFiles';

import { throwNativeError } from './support/phone';

const mockDeleteEntry = jest.fn();
let mockExistingUris;

jest.mock('expo-file-system', () => {
  function Entry(...pathSegments) {
    const uri = pathSegments.join('/');
    return { exists: mockExistingUris.includes(uri), delete: () => mockDeleteEntry(uri) };
  }
  return { Directory: Entry, File: Entry, Paths: { cache: 'cache' } };
});

beforeEach(() => {
  mockDeleteEntry.mockReset();
  mockExistingUris = ['cache/ExpoAudio', 'cache/Audio', 'cache/Audio/recording.m4a'];
});

it('deletes a recording', () => {
  deleteRecording('cache/Audio/recording.m4a');

  expect(mockDeleteEntry.mock.calls).toEqual([['cache/Audio/recording.m4a']]);
});

it('skips a recording that does not exist', () => {
  deleteRecording('cache/Audio/missing.m4a');

  expect(mockDeleteEntry).not.toHaveBeenCalled();
});

it('deletes both recording directories', () => {
  deleteLeftoverRecordings();

  expect(mockDeleteEntry.mock.calls).toEqual([['cache/ExpoAudio'], ['cache/Audio']]);
});

it('does not throw when a deletion fails', () => {
  mockDeleteEntry.mockImplementation(throwNativeError);

  expect(deleteLeftoverRecordings).not.toThrow();
});
