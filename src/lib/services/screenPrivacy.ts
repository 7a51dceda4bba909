export type ScreenPrivacy = object;
