import { hasRest, hasSetCount, isExercise, type Item, type ItemOf, type NamedItem } from './item';
import type { DayItems } from './splitDays';
import { groupAdjacent } from '../../collections';
import { createDetails } from '../line/statement';
import { BOLD_LEVEL, isSibling } from '../text/sourceLine';

type GroupItem = ItemOf<'group'>;

/** Numbers the groups in text order, and gives them the rounds and rests of their headings. */
export function assignGroups(days: readonly DayItems[]): void {
  days.flatMap(findGroups).forEach((members, index) => {
    for (const member of members) {
      member.groupNumber = index + 1;
      member.isInnerMember = member.name.label !== members.at(-1)?.name.label;
    }
  });
}

function findGroups({ items }: DayItems): NamedItem[][] {
  const headingByMember = new Map<NamedItem, GroupItem>();
  items.forEach((item, index) => {
    if (item.kind !== 'group') return;
    const members = findMembers(items, index, item);
    for (const member of members) headingByMember.set(member, item);
    applyHeading(item, members);
  });

  const linkedToPrevious = new Set<NamedItem>();
  const groups = groupAdjacent<NamedItem>(items.filter(isExercise), (previous, current) => {
    const heading = headingByMember.get(current);
    const isJoined = heading
      ? heading === headingByMember.get(previous)
      : isLinked(previous, current, linkedToPrevious.has(previous));
    if (isJoined) linkedToPrevious.add(current);
    return isJoined;
  });
  return groups.filter((members) =>
    members.slice(1).some(({ name }) => name.label === '' || name.label !== members[0].name.label),
  );
}

function isLinked(previous: NamedItem, current: NamedItem, isPreviousJoined: boolean): boolean {
  if (current.groupKey !== undefined) return current.groupKey === previous.groupKey;
  if (current.link === 'previous' || previous.link === 'next') return true;
  // "(superset with dips)" points back if it names the exercise above, and forward otherwise.
  if (current.link === 'either' && mentionsName(current, previous)) return true;
  return previous.link === 'either' && !isPreviousJoined;
}

function mentionsName(item: NamedItem, other: NamedItem): boolean {
  const note = item.details.note?.toLowerCase() ?? '';
  const words = other.name.label.toLowerCase().split(' ');
  return words.some((word) => word.length > 2 && note.includes(word.replace(/s$/, '')));
}

function findMembers(items: readonly Item[], index: number, group: GroupItem): NamedItem[] {
  const next = items[index + 1];
  const following = listMembersBelow(items, index, group);
  const { line, isRepeat } = group;
  const endsParagraph =
    !line.startsParagraph && !line.text.endsWith(':') && next?.line.startsParagraph === true;
  const refersBack = endsParagraph || (isRepeat && following.every(hasSetCount));
  if (following.length > 0 && !refersBack) return following;
  const preceding =
    group.details.schemes[0]?.setCount === undefined ? [] : listMembersAbove(items, index);
  return preceding.length > 0 ? preceding : following;
}

function listMembersBelow(items: readonly Item[], index: number, group: GroupItem): NamedItem[] {
  const members: NamedItem[] = [];
  let hasInnerRest = false;
  for (let itemIndex = index + 1; ; itemIndex++) {
    const item = items[itemIndex];
    if (item?.kind === 'rest') {
      // The first rest after several members ends the round.
      if (members.length > 1 && !hasInnerRest) return members;
      hasInnerRest ||= members.length > 0;
    } else if (isExercise(item)) {
      if (endsGroup(item, members, group)) return members;
      members.push(item);
    } else if (item?.kind !== 'link' && (item?.kind !== 'named' || item.role === 'heading')) {
      return members;
    }
  }
}

function endsGroup(item: NamedItem, members: readonly NamedItem[], group: GroupItem): boolean {
  const first = members[0];
  if (first === undefined) return false;
  if (first.line === group.line) return item.line !== group.line;
  if (item.groupKey !== first.groupKey) return true;
  if (members.length === 1) return false;
  const isAfterRoundRest = group.isSuperset && !hasRest(first) && members.slice(-1).some(hasRest);
  const isOwnScheme = hasSetCount(item) && !hasSetCount(first);
  const isNewParagraph =
    item.line.startsParagraph &&
    group.line.level >= BOLD_LEVEL &&
    !members[1]?.line.startsParagraph;
  return isAfterRoundRest || isOwnScheme || isNewParagraph || !isSibling(item.line, first.line);
}

/** Lists the paragraph of exercises without set counts above a line such as "Repeat 3 times". */
function listMembersAbove(items: readonly Item[], index: number): NamedItem[] {
  const members: NamedItem[] = [];
  for (let itemIndex = index - 1; ; itemIndex--) {
    const item = items[itemIndex];
    if (item?.kind === 'rest') continue;
    if (!isExercise(item) || hasSetCount(item)) break;
    members.push(item);
    const { line } = item;
    const startsLine = items[itemIndex - 1]?.line !== line;
    if (startsLine && line.startsParagraph && line.marker !== 'number') break;
  }
  return members.reverse();
}

function applyHeading({ details, line }: GroupItem, members: readonly NamedItem[]): void {
  const { setCount, targets } = details.schemes[0] ?? {};
  // In "40 s work, 20 s rest" the rest follows every member.
  const isTimed = targets?.[0]?.durationSec !== undefined;
  const memberRests = details.rests.filter(
    ({ scope }) => scope === 'exercises' || (isTimed && !scope),
  );
  const roundRests = details.rests.filter((rest) => !memberRests.includes(rest));
  for (const member of members) {
    if (setCount !== undefined) member.sharedScheme = { ...member.sharedScheme, setCount };
    const rests = member === members.at(-1) && roundRests.length > 0 ? roundRests : memberRests;
    const restDetails = createDetails({ rests: rests.map(({ restSec }) => ({ restSec })) });
    member.parts.push({ details: restDetails, lineNumber: line.lineNumber });
  }
}
