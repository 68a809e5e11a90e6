export interface AudioFile {
  content: Buffer;
  /** File extension of the detected container, without the dot. */
  extension: string;
  mimeType: string;
}

export type GenerationResult =
  /** `workout` is not yet validated. */
  | { status: 'generated'; workout: unknown }
  | { status: 'notAWorkout' | 'refused' | 'truncated' | 'malformed' };

/** The outside AI service. A method rejects when the service fails or `signal` aborts. */
export interface AiProvider {
  generateWorkout: (prompt: string, signal: AbortSignal) => Promise<GenerationResult>;
  transcribeAudio: (audio: AudioFile, signal: AbortSignal) => Promise<string>;
}
