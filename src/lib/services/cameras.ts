export type Cameras = object;
