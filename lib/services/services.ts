import type { Database, SqlDatabase } from '@/lib/database/database';
import type { AdService } from '@/lib/services/ads';
import type { Analytics } from '@/lib/services/analytics';
import type { CameraService } from '@/lib/services/camera';
import type { Clock, FlagStore, Haptics, SystemService } from '@/lib/services/device';
import type { FilePicker, FileStore, ShareService } from '@/lib/services/files';
import type { ImageResizer, ViewRasterizer } from '@/lib/services/images';
import type { LocationService } from '@/lib/services/location';
import type { Recognizer } from '@/lib/services/recognizer';

/** Everything that differs between a phone, the browser preview and a test. Each entry point builds one. */
export type Services = {
  /** Opens the connection without migrating it. Throws when the file cannot be opened. */
  openSqlDatabase: () => SqlDatabase;
  /** Permanent capture images. */
  imageStore: FileStore;
  /** Images of the current attempt and files handed to the share sheet. Emptied at every launch. */
  temporaryStore: FileStore;
  flagStore: FlagStore;
  recognizer: Recognizer;
  imageResizer: ImageResizer;
  viewRasterizer: ViewRasterizer;
  camera: CameraService;
  location: LocationService;
  filePicker: FilePicker;
  sharing: ShareService;
  ads: AdService;
  analytics: Analytics;
  haptics: Haptics;
  system: SystemService;
  clock: Clock;
  /** Uniform in [0, 1). */
  getRandomValue: () => number;
  generateUuid: () => string;
};

/** The services after start-up, with the database open and migrated. */
export type AppServices = Services & { database: Database };
