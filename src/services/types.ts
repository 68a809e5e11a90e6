import type { SoundName } from '@/core/cues/sounds';
import type { KeyValueStore } from '@/core/keyValueStore';
import type { Language } from '@/core/language';

import type { ApiClient, AudioUpload } from './apiClient';

/**
 * Everything outside the JavaScript process. A method that returns void is best effort: it never
 * throws, so a failed cue cannot stop a run.
 */
export interface Services {
  api: ApiClient;
  audio: AudioService;
  brightness: BrightnessService;
  haptics: HapticsService;
  keepAwake: KeepAwakeService;
  keyValueStore: KeyValueStore;
  lifecycle: LifecycleService;
  motion: MotionService;
  network: NetworkService;
  notifications: NotificationService;
  recorder: RecorderService;
  speech: SpeechService;
  system: SystemService;
}

export type Unsubscribe = () => void;

export interface AudioService {
  /** Plays over the athlete's music, with or without an open session. */
  playSound(name: SoundName): void;
  /** Call in the foreground, once per run. */
  openSession(listeners: AudioSessionListeners): AudioSession;
}

export interface AudioSessionListeners {
  /** Called about every 100 ms while looping, even when JavaScript timers are suspended. */
  onTick: () => void;
  /** Called for the pause and play buttons of the Android media notification. */
  onPauseRequest: () => void;
  onResumeRequest: () => void;
}

export interface AudioSession {
  /** Starts or pauses the silent loop that keeps the process running while locked. Idempotent. */
  setLooping(isLooping: boolean): void;
  setNowPlaying(metadata: { title: string; subtitle: string }): void;
  /** Stops the loop. A sound or utterance that has just started still plays to its end. */
  close(): void;
}

export interface Utterance {
  text: string;
  language: Language;
  pitch: number;
  rate: number;
  /** What to do while another utterance is playing. */
  whenBusy: 'interrupt' | 'queue' | 'skip';
}

export interface SpeechService {
  speak(utterance: Utterance): void;
  stop(): void;
  /** Resolves to an empty list when the device does not report its voices. */
  getMissingLanguages(): Promise<Language[]>;
}

export interface HapticsService {
  pulse(strength: 'light' | 'strong'): void;
}

/** Both methods are idempotent. */
export interface BrightnessService {
  dim(): void;
  restore(): void;
}

export interface KeepAwakeService {
  activate(tag: string): void;
  deactivate(tag: string): void;
}

export type LifecycleStatus = 'active' | 'inactive' | 'background';

export interface LifecycleService {
  getStatus(): LifecycleStatus;
  subscribe(listener: (status: LifecycleStatus) => void): Unsubscribe;
}

export interface MotionService {
  /** Reports acceleration in g, gravity included. */
  subscribe(listener: (acceleration: { x: number; y: number; z: number }) => void): Unsubscribe;
}

export interface NetworkService {
  /** Reports the current state, then each change. */
  subscribe(listener: (isOffline: boolean) => void): Unsubscribe;
}

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export type NotificationScope = 'run' | 'timer';

export interface ScheduledNotification {
  fireAtMs: number;
  title: string;
  body: string;
  /** A notification without sound still vibrates. */
  hasSound: boolean;
}

/** The promises never reject. */
export interface NotificationService {
  getPermission(): Promise<PermissionStatus>;
  /** Prompts only while the status is undetermined. */
  requestPermission(): Promise<PermissionStatus>;
  /**
   * Makes `notifications` the only pending ones in `scope`, including those scheduled by an
   * earlier process. Calls take effect in order.
   */
  replaceScheduled(scope: NotificationScope, notifications: ScheduledNotification[]): void;
}

export interface RecordingProgress {
  elapsedMs: number;
  /** From 0 (silence) to 1. */
  level: number;
}

export interface Recording {
  /** Settles after `stop`, `discard`, the time limit or a recorder error. */
  result: Promise<AudioUpload>;
  stop(): void;
  /** Stops if needed and deletes the file. Idempotent. */
  discard(): void;
}

export interface RecorderService {
  requestPermission(): Promise<PermissionStatus>;
  /** Records until `stop` or the dictation time limit. */
  startRecording(onProgress: (progress: RecordingProgress) => void): Promise<Recording>;
}

export interface SystemService {
  appVersion: string;
  platform: 'ios' | 'android' | 'other';
  getNowMs: () => number;
  createId: () => string;
  /** ISO 639-1 code of the device language. */
  getLanguageCode(): string | null;
  /** 0 is Sunday. */
  getFirstWeekday(): 0 | 1 | 2 | 3 | 4 | 5 | 6;
  has24HourClock(): boolean;
  /** Resolves to "" when the clipboard is empty or access is denied. */
  readClipboardText(): Promise<string>;
  shareText(text: string): Promise<void>;
  openSettings(): void;
}
