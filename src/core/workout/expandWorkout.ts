import { getLast } from '../collections';
import { countPasses, groupIntoBlocks, type Block } from './blocks';
import { isRoundKind, type StepContent, type StepKind } from './step';

/** One run-through of a step. All indexes start at 0. */
interface Repetition {
  step: StepContent;
  /** Index into `groupIntoExercises(steps)`. */
  exerciseIndex: number;
  /** Index within the exercise, counted across the steps of a pyramid. */
  repetitionIndex: number;
  repetitionCount: number;
}

/** One item of the expanded workout. An inserted rest carries the repetition that it follows. */
export interface Segment extends Repetition {
  kind: StepKind;
  label: string;
  /** Null for a set that waits for Done. */
  durationSec: number | null;
  /** Index among all rounds of the workout, or null outside a round. */
  roundIndex: number | null;
  /** The half of a timed per-side set. */
  side: 'first' | 'second' | null;
}

/** Expands repeats, groups and rests into the segments that a run goes through. */
export function expandWorkout(steps: readonly StepContent[]): Segment[] {
  const blocks = groupIntoBlocks(steps);
  const segments: Segment[] = [];
  let exerciseCount = 0;
  let roundCount = 0;

  for (const block of blocks) {
    const passes = listPasses(block, exerciseCount);
    const finalRepetition = passes.at(-1)?.at(-1);
    const isFinalBlock = block === blocks.at(-1);
    const finalRestSec = isFinalBlock ? 0 : (getLast(getLast(block)).restBeforeNextSec ?? 0);

    for (const pass of passes) {
      const isRound = pass.some(({ step }) => isRoundKind(step.kind));
      const roundIndex = isRound ? roundCount++ : null;
      for (const repetition of pass) {
        const restSec =
          repetition === finalRepetition ? finalRestSec : getInnerRestSec(repetition, passes);
        segments.push(...createSegments(repetition, roundIndex, restSec));
      }
    }
    exerciseCount += block.length;
  }
  return segments;
}

/** Lists the repetitions of each pass. A member with fewer repetitions drops out early. */
function listPasses(block: Block, firstExerciseIndex: number): Repetition[][] {
  const repetitionsByMember = block.map((exercise, memberIndex) =>
    exercise
      .flatMap((step) => new Array<StepContent>(step.repeat).fill(step))
      .map((step, repetitionIndex, repeatedSteps) => ({
        step,
        exerciseIndex: firstExerciseIndex + memberIndex,
        repetitionIndex,
        repetitionCount: repeatedSteps.length,
      })),
  );
  return Array.from({ length: countPasses(block) }, (_, passIndex) =>
    repetitionsByMember.flatMap((repetitions) => repetitions[passIndex] ?? []),
  );
}

/** Returns the rest after a repetition that is not the final one of its block. */
function getInnerRestSec({ step, repetitionIndex }: Repetition, passes: Repetition[][]): number {
  const isPyramidTransition =
    step.groupId === undefined && passes[repetitionIndex + 1]?.[0]?.step !== step;
  return isPyramidTransition ? (step.restBeforeNextSec ?? 0) : step.restAfterSec;
}

function createSegments(
  repetition: Repetition,
  roundIndex: number | null,
  restSec: number,
): Segment[] {
  const { kind, label, durationSec, isPerSide } = repetition.step;
  const segment: Segment = { kind, label, durationSec, roundIndex, side: null, ...repetition };
  const segments: Segment[] =
    isPerSide && durationSec !== null
      ? [
          { ...segment, side: 'first' },
          { ...segment, side: 'second' },
        ]
      : [segment];
  if (restSec > 0) {
    const restKind = kind === 'round' ? 'corner' : 'rest';
    segments.push({ ...segment, kind: restKind, label: '', durationSec: restSec });
  }
  return segments;
}
