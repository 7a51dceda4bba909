export const phoneBiometrics = {};
