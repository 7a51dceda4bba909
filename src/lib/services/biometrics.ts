export type Biometrics = object;
