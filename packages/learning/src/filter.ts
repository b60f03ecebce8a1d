import type { TermFilter, TermOutline } from "@wortvisite/shared";

const allows = <T>(chosen: T[], value: T) => chosen.length === 0 || chosen.includes(value);

export function matchesFilter(term: TermOutline, filter: TermFilter): boolean {
  return (
    (term.highYield || !filter.filterHighYieldOnly) &&
    allows(filter.filterSpecialtyIds, term.specialtyId) &&
    allows(filter.filterTypes, term.type)
  );
}

export function applyFilter<T extends TermOutline>(terms: readonly T[], filter: TermFilter): T[] {
  return terms.filter((term) => matchesFilter(term, filter));
}
