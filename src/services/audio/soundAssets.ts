import type { SoundName } from '@/core/cues/sounds';

import beep from '../../../assets/sounds/beep.wav';
import bell from '../../../assets/sounds/bell.wav';
import finish from '../../../assets/sounds/finish.wav';
import rest from '../../../assets/sounds/rest.wav';
import silence from '../../../assets/sounds/silence.wav';
import warning from '../../../assets/sounds/warning.wav';
import work from '../../../assets/sounds/work.wav';

export const SOUND_ASSETS: Record<SoundName, number> = { beep, bell, finish, rest, warning, work };

export const SILENCE_ASSET = silence;
