export function createLockFakes() {
  return { biometrics: {}, screenPrivacy: {} };
}
