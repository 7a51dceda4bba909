export function createCompanionFakes() {
  return { companions: {} };
}
