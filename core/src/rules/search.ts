import { LIMITS } from './limits';
import { CONTEXT_MARK, FORM_MARK, NUMBER_MARK } from './search-keys';
import { parseQuery, type Query, type Spelling, type Term } from './search-query';

export interface Searchable {
  id: string;
  name: string;
  /** Made by `nameKeys` and `contextKeys`. */
  keys: string;
}

export interface SearchOptions<T> {
  /** Favourite and recent ids. Those that match come first; their order here breaks ties. */
  pinnedIds?: readonly string[];
  filter?: (entry: T) => boolean;
}

// A match costs the sum of its terms' costs and one for the query as a whole. The cheapest wins.
const TERM_COST = {
  start: 0,
  inside: 1,
  contextStart: 3,
  contextInside: 5,
  perCut: 6,
  skipped: 12,
};
const WHOLE_COST = { ownName: 0, otherName: 4, sequel: 7, unbroken: 8, scattered: 10 };
const MAX_PIECES = 4;
const NOT_A_TITLE_END = `${NUMBER_MARK}0123456789`;
const MISS = Infinity;

type CostOf = (keys: string) => number;

/** The shortest piece that says anything: one kanji or two kana. */
const shortestPiece = (text: string, at: number): number => (text.charCodeAt(at) >= 0x4e00 ? 1 : 2);

/** The cost of finding `text` in pieces, each as long as the keys allow. */
const piecesCost = (keys: string, text: string): number => {
  const contextAt = keys.indexOf(CONTEXT_MARK);
  let cost = -TERM_COST.perCut;

  for (let from = 0, pieces = 1; from < text.length; pieces++) {
    // A last lone kana borrows the letter before it.
    const start = Math.min(from, text.length - shortestPiece(text, from));
    let end = start + shortestPiece(text, start);

    if (pieces > MAX_PIECES || !keys.includes(text.slice(start, end))) return MISS;
    while (end < text.length && keys.includes(text.slice(start, end + 1))) end++;
    cost += TERM_COST.perCut;
    if (keys.indexOf(text.slice(start, end)) > contextAt) cost += TERM_COST.contextInside;
    from = end;
  }
  return cost;
};

const spellingCost = ({ text, cost, canSplit }: Spelling): CostOf => {
  const atStart = FORM_MARK + text;
  const atContextStart = CONTEXT_MARK + text;
  const head = canSplit ? text.slice(0, shortestPiece(text, 0)) : text;

  return (keys) => {
    if (!keys.includes(head)) return MISS;
    if (keys.includes(atStart)) return cost + TERM_COST.start;
    const at = keys.indexOf(text);

    if (at < 0) return cost + piecesCost(keys, text);
    if (at < keys.indexOf(CONTEXT_MARK)) return cost + TERM_COST.inside;
    // 京都 starts 京都府, and is only inside 東京都.
    return cost + TERM_COST[keys.includes(atContextStart) ? 'contextStart' : 'contextInside'];
  };
};

const termCost = ({ spellings, isOptional }: Term): CostOf => {
  const costs = spellings.map(spellingCost);

  if (costs.length === 1 && !isOptional) return costs[0]!;
  return (keys) => {
    let best = isOptional ? TERM_COST.skipped : MISS;

    for (let i = 0; i < costs.length; i++) {
      const cost = costs[i]!(keys);

      if (cost < best) best = cost;
    }
    return best;
  };
};

/** Whether a name ends in this number, as a sequel's does. */
const endsInNumber = (keys: string, ending: string): boolean => {
  const at = keys.indexOf(ending);

  return at > 0 && !NOT_A_TITLE_END.includes(keys[at - 1]!);
};

const wholeCost = ({ wholes, lastNumber }: Query): CostOf => {
  const exact = wholes.map((text) => FORM_MARK + text + FORM_MARK);
  const ending = lastNumber && lastNumber + FORM_MARK;

  return (keys) => {
    let best = WHOLE_COST.scattered;

    for (let i = 0; i < wholes.length; i++) {
      if (!keys.includes(wholes[i]!)) continue;
      if (keys.includes(exact[i]!)) return WHOLE_COST.otherName;
      best = WHOLE_COST.unbroken;
    }
    return ending && endsInNumber(keys, ending) ? WHOLE_COST.sequel : best;
  };
};

const entryCost = (text: string): ((entry: Searchable) => number) => {
  const query = parseQuery(text);
  const { terms, wholes } = query;

  if (terms.length === 0) {
    // Nothing but punctuation, such as ☆, is looked for as it stands.
    const typed = text.trim();

    return ({ name }) => (name.includes(typed) ? 0 : MISS);
  }
  const costs = [...terms.map(termCost), wholeCost(query)];
  const ownName = FORM_MARK + wholes[0]! + FORM_MARK;

  return ({ keys }) => {
    if (keys.startsWith(ownName)) return WHOLE_COST.ownName;
    let total = 0;

    for (let i = 0; i < costs.length && total < MISS; i++) total += costs[i]!(keys);
    return total;
  };
};

/** Every entry that matches: pinned ones first, then the best match, then in the list's order. */
export const search = <T extends Searchable>(
  entries: readonly T[],
  text: string,
  { pinnedIds = [], filter }: SearchOptions<T> = {}
): T[] => {
  const costOf = entryCost(text.slice(0, 2 * LIMITS.placeNameLength));
  const pinRanks = new Map(pinnedIds.map((id, rank) => [id, rank]));
  const pinned: { entry: T; cost: number; rank: number }[] = [];
  // Costs are small whole numbers, so buckets order the matches without a sort.
  const byCost: T[][] = [];

  for (let i = 0; i < entries.length; i++) {
    const entry = entries[i]!;
    const cost = !filter || filter(entry) ? costOf(entry) : MISS;

    if (cost === MISS) continue;
    const rank = pinRanks.get(entry.id);

    if (rank === undefined) (byCost[cost] ??= []).push(entry);
    else pinned.push({ entry, cost, rank });
  }
  pinned.sort((a, b) => a.cost - b.cost || a.rank - b.rank);

  return pinned.map(({ entry }) => entry).concat(...byCost.filter(Boolean));
};
