import type { Scheme } from '../terms/scheme';
import type { SetListEntry } from '../types';

type SetRun = Pick<
  SetListEntry,
  'setCount' | 'reps' | 'repsMax' | 'durationSec' | 'isAmrap' | 'load'
>;

/** Lists the runs of identical sets in `scheme`. The last item of a short list repeats. */
export function expandScheme({ setCount = 1, targets = [], loads = [] }: Scheme): SetRun[] {
  const listLength = Math.max(targets.length, loads.length, 1);
  const runs: SetRun[] = [];
  for (let index = 0; index < listLength; index++) {
    const { reps, repsMax, durationSec, isAmrap, isOpenEnded } =
      targets[index] ?? targets.at(-1) ?? {};
    const load = loads[index] ?? loads.at(-1);
    const runLength = index === listLength - 1 ? Math.max(1, setCount - index) : 1;
    const run = {
      setCount: runLength,
      reps,
      repsMax,
      durationSec,
      isAmrap,
      load: load === '' ? undefined : load,
    };
    if (isOpenEnded && runLength > 1) runs.push({ ...run, setCount: runLength - 1 });
    runs.push(isOpenEnded ? { ...run, setCount: 1, isAmrap: true } : run);
  }
  return runs;
}
