import type { PushData, PushDevice, PushMessage, PushOffer } from '@desk/core/model/push';

/** `unavailable`: this browser or build cannot show notifications at all. */
export type Permission = 'granted' | 'denied' | 'undecided' | 'unavailable';

/** The device's notifications. Where they are unavailable, only `show` and `subscribe` fail. */
export interface Notifications {
  whyUnavailable: string;
  permission(): Promise<Permission>;
  askPermission(): Promise<Permission>;
  /** A page cannot open the browser's settings. */
  openSettings?: () => void;
  show(message: PushMessage): Promise<void>;
  /** Null when the server offers no push for this kind of device. */
  subscribe(offer: PushOffer): Promise<PushDevice | null>;
  /** Has the push service drop this device, so that nothing more comes whatever a server believes. */
  unsubscribe(): Promise<void>;
  /** Decides about what arrives while the app is in front, where the system leaves that to the app. */
  screenWith(admits: (data: PushData) => boolean): void;
  onReceive(listener: (data: PushData) => void): () => void;
  /** Also tells of the tap that started the app, until `tapHandled`. */
  onTap(listener: (data: PushData) => void): void;
  tapHandled(): void;
  /** Takes one alert's notification away, or all. */
  dismiss(alertId?: string): Promise<void>;
  setBadge(count: number): void;
}
