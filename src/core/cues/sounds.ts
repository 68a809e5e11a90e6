/** `bell` opens and closes a boxing round; `warning` marks its last 10 seconds. */
export type SoundName = 'beep' | 'work' | 'rest' | 'finish' | 'bell' | 'warning';
