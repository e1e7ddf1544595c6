export interface NetworkMonitor {
  /** An unknown state counts as online. Online does not imply that our server is reachable. */
  isOnline: () => boolean;
  subscribe: (onChange: () => void) => () => void;
}
