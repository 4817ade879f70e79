/** Compares dotted versions by number, so 1.9 is older than 1.10. */
export function isOlderVersion(version: string, than: string): boolean {
  const own = version.split('.').map(Number);
  const steps = than.split('.').map((part, index) => Number(part) - (own[index] ?? 0));
  return (steps.find((step) => step !== 0) ?? 0) > 0;
}
