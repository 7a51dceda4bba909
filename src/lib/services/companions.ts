export type Companions = object;
