export const NETWORK_TYPES = ['wifi', 'cellular', 'offline'] as const;

/** The connection that the fake system, location, ad and recognizer services share. */
export type FakeNetwork = { type: (typeof NETWORK_TYPES)[number] };

export function createFakeNetwork(): FakeNetwork {
  return { type: 'wifi' };
}
