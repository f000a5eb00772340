export type FilterChipsProps<Filters> = { filters: Filters; onChange(filters: Filters): void };

export function hasFilters(filters: object): boolean {
  return Object.values(filters).some(Boolean);
}

/** Sets the filter `name` to `value`, or clears it if it already has that value. */
export function toggleFilter<Filters, Name extends keyof Filters>(
  filters: Filters,
  name: Name,
  value: Filters[Name],
): Filters {
  return { ...filters, [name]: filters[name] === value ? undefined : value };
}
