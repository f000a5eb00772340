import { DAYS_PER_WEEK } from './shiftTimes';

// Mean glyph widths of the bold 12 and 13 dp styles, and each cell's horizontal padding.
const TITLE_CHARACTER_WIDTH = 6.9;
const NAME_CHARACTER_WIDTH = 7;
const DAY_PADDING = 12;
const NAME_PADDING = 12;

const MIN_DAY_WIDTH = 67;
const MIN_NAME_WIDTH = 68;
const MAX_NAME_WIDTH = 104;

function getMaxLength(texts: string[]): number {
  return Math.max(0, ...texts.map((text) => text.length));
}

/** The width of a phone's name column at font scale 1, in which names wrap between words. */
export function computeNameWidth(names: string[]): number {
  const wordLength = getMaxLength(names.flatMap((name) => name.split(/[ -]/)));
  const width = NAME_PADDING + wordLength * NAME_CHARACTER_WIDTH;
  return Math.min(Math.max(width, MIN_NAME_WIDTH), MAX_NAME_WIDTH);
}

/** How many whole days fit in `width` at font scale 1 without truncating any of `tileTitles`. */
export function countVisibleDays(width: number, tileTitles: string[]): number {
  const titleWidth = DAY_PADDING + getMaxLength(tileTitles) * TITLE_CHARACTER_WIDTH;
  const dayCount = Math.floor(width / Math.max(titleWidth, MIN_DAY_WIDTH));
  return Math.min(Math.max(dayCount, 1), DAYS_PER_WEEK);
}

function getFirstName(name: string): string {
  return name.trim().split(/\s+/)[0] ?? name;
}

/** Returns the first name, or all of `name` if another of `teamNames` has the same first name. */
export function shortenName(name: string, teamNames: string[]): string {
  const firstName = getFirstName(name);
  const isAmbiguous = teamNames.some(
    (other) => other !== name && getFirstName(other) === firstName,
  );
  return isAmbiguous ? name : firstName;
}
