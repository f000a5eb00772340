/** Tells which field of a new customer the text typed in the search belongs to. */
export function guessContactField(search: string): 'name' | 'phone' | 'email' {
  if (search.includes('@')) return 'email';
  return /^\+?[\d\s().-]{4,}$/.test(search) ? 'phone' : 'name';
}
