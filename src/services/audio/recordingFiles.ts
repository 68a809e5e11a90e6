import { Directory, File, Paths } from 'expo-file-system';

import { runBestEffort } from '../bestEffort';

/** The cache directories that expo-audio records into on iOS and on Android. */
const RECORDING_DIRECTORY_NAMES = ['ExpoAudio', 'Audio'];

export function deleteRecording(uri: string): void {
  runBestEffort(() => deleteIfExists(new File(uri)));
}

/** Deletes what a process that was killed during dictation left behind. Call at launch. */
export function deleteLeftoverRecordings(): void {
  for (const name of RECORDING_DIRECTORY_NAMES) {
    runBestEffort(() => deleteIfExists(new Directory(Paths.cache, name)));
  }
}

function deleteIfExists(entry: Directory | File): void {
  if (entry.exists) entry.delete();
}
