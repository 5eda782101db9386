/** "Noor · Studio 1", leaving out what is absent. */
export function joinFacts(
  ...facts: (string | false | null | undefined)[]
): string {
  return facts.filter(Boolean).join(' · ');
}
