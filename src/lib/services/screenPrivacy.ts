export interface ScreenPrivacy {
  /** Has the system keep the app's screens out of the app switcher, or stop doing so. */
  setPrivate(isPrivate: boolean): Promise<void>;
}
