/** The device itself: what outlives the app when it is closed, and what its owner can change. */
export const phone = {
  storage: new Map(),
  keychain: new Map(),
  /** The one address that the app may call. */
  server: '',
  connected: true,
  onConnection: new Set(),
  onBack: new Set(),
  language: 'en-GB',
  scheme: 'light',
  /** The permissions that the owner grants when asked. */
  allowed: new Set(),
  /** The address of the picture that the camera takes. */
  picture: '',
  shared: [],
  /** What would show as an error or a warning in a development build, and calls to other hosts. */
  faults: [],
};

export function setAirplaneMode(on) {
  phone.connected = !on;
  phone.onConnection.forEach((listener) => listener({ isConnected: phone.connected }));
}
