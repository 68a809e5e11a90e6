import { advanceClock, enterText, press } from './actions';
import { launchApp } from './app';
import { COMPOSE_FIELD } from './queries';
import { buildWorkout } from '../../support/records';

/** Launches the app and types `text` in Compose. */
export async function composeText(text, launchOptions = {}) {
  const app = await launchApp(launchOptions);
  await press('Describe a workout…');
  await enterText(COMPOSE_FIELD, text);
  return app;
}

/** Launches the app and opens a saved workout named "Morning" in the Editor. */
export async function editWorkout(workoutFields = {}) {
  const app = await launchApp({ workouts: [buildWorkout(workoutFields)] });
  await press('Morning');
  return app;
}

/** Launches the app and runs a saved workout named "Morning" up to the start of its first step. */
export async function startWorkout(steps, launchOptions = {}) {
  const app = await launchApp({ workouts: [buildWorkout({ steps })], ...launchOptions });
  await press('Start Morning');
  await advanceClock(3);
  return app;
}
