import type { Scheme, Target } from '../terms/scheme';

interface SetRun {
  setCount: number;
  target: Target;
  load: string | undefined;
}

/** Lists the runs of identical sets in `scheme`. The last item of a short list repeats. */
export function expandScheme({ setCount = 1, targets = [], loads = [] }: Scheme): SetRun[] {
  const listLength = Math.max(targets.length, loads.length, 1);
  const runs: SetRun[] = [];
  for (let index = 0; index < listLength; index++) {
    const target = targets[index] ?? targets.at(-1) ?? {};
    const loadText = loads[index] ?? loads.at(-1);
    const load = loadText === '' ? undefined : loadText;
    const runLength = index === listLength - 1 ? Math.max(1, setCount - index) : 1;
    const fixedCount = target.isOpenEnded ? runLength - 1 : runLength;
    if (fixedCount > 0) runs.push({ setCount: fixedCount, target, load });
    if (target.isOpenEnded) runs.push({ setCount: 1, target: { ...target, isAmrap: true }, load });
  }
  return runs;
}
