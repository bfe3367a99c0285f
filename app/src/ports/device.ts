/** Calls back with the present value and with each change, until the returned function is called. */
export type Watch<Value> = (listener: (value: Value) => void) => () => void;

export interface Device {
  /** The device's language tag, such as `tr-TR`. */
  locale: string;
  watchOnline: Watch<boolean>;
  watchForeground: Watch<boolean>;
}
