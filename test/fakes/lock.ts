import type { BiometricKind, Biometrics } from '@/lib/services/biometrics';
import type { ScreenPrivacy } from '@/lib/services/screenPrivacy';

/** Face ID that recognises whoever looks, unless it is told otherwise. */
class FakeBiometrics implements Biometrics {
  enrolled: BiometricKind | null = 'faceId';
  recognises = true;
  prompts = 0;

  async kind() {
    return this.enrolled;
  }

  async authenticate() {
    this.prompts += 1;
    return this.recognises;
  }
}

class FakeScreenPrivacy implements ScreenPrivacy {
  isPrivate = false;

  async setPrivate(isPrivate: boolean) {
    this.isPrivate = isPrivate;
  }
}

export function createLockFakes() {
  return { biometrics: new FakeBiometrics(), screenPrivacy: new FakeScreenPrivacy() };
}
