/** Stripe gives a related object as its id or, when expanded, whole. */
export function idOf(related: string | { id: string } | null | undefined): string | undefined {
  return typeof related === 'string' ? related : related?.id;
}
