import type { Permission } from '@/lib/services/permissions';

export type Coordinates = { lat: number; lng: number };

export type Address = { city: string | null; subregion: string | null; region: string | null };

export type LocationService = {
  permission: Permission;
  /** Has no timeout of its own and never prompts. */
  getCoordinates: () => Promise<Coordinates>;
  /** Rejects when offline. Resolves to null when the coordinates have no address. */
  reverseGeocode: (coordinates: Coordinates) => Promise<Address | null>;
};
