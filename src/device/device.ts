import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Coordinates } from '../../domain/catalog/emirates';
import type { MediaType } from '../../domain/media/media';
import type { CardEntry, MediaStore, PushGateway } from './providers';

export interface PictureProps {
  uri: string;
  fit?: 'cover' | 'contain';
  /** An ID image, which must stay out of the phone's picture cache. */
  confidential?: boolean;
  /** Read out by screen readers. Without it the picture is decoration. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export interface VideoPlayerProps {
  uri: string;
  label: string;
  paused: boolean;
  style?: StyleProp<ViewStyle>;
}

export interface PinMapProps {
  /** The map opens here, and moves when this changes. */
  centre: Coordinates;
  pin: Coordinates | null;
  label: string;
  /** Makes the map interactive: a tap or a drag places the pin. */
  onPin?: (pin: Coordinates) => void;
  style?: StyleProp<ViewStyle>;
}

export interface LocalFile {
  uri: string;
  type: MediaType;
  mimeType: string;
  durationSec?: number;
}

export interface PickRequest {
  source: 'library' | 'camera' | 'frontCamera';
  type: MediaType;
  limit: number;
}

/** Why the phone gave nothing: permission was refused, or it could not. */
export type DeviceRefusal = 'denied' | 'unavailable';

/** Picked files are temporary, so a draft keeps its own copies, by id. */
export interface FileShelf {
  keep(id: string, file: LocalFile): Promise<void>;
  /** Where the copy is now; null if it is gone. Paths change between installs. */
  locate(id: string): Promise<string | null>;
  discard(id: string): Promise<void>;
}

export type CrashArea = 'sign-in' | 'payment' | 'screen' | 'storage' | 'other';

export type Direction = 'ltr' | 'rtl';

/** Everything that differs between a phone, the browser preview and a test. */
export interface Device {
  Picture: ComponentType<PictureProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
  PinMap: ComponentType<PinMapProps>;
  /** Photos come re-encoded, without GPS data. Cancelling gives no files. */
  pickMedia(request: PickRequest): Promise<LocalFile[] | DeviceRefusal>;
  /** The address of a still from a video, or null if none can be made. */
  videoThumbnail(uri: string): Promise<string | null>;
  files: FileShelf;
  locate(): Promise<Coordinates | DeviceRefusal>;
  /** The direction that the app was started in. */
  direction: Direction;
  restartIn(direction: Direction): void;
  /** Hands a tel:, mailto: or https: link to another app. False if none takes it. */
  openLink(url: string): Promise<boolean>;
  openSettings(): Promise<void>;
  share(message: string): Promise<void>;
  reportCrash(error: unknown, area: CrashArea): void;
  /** The operator supplies these. Without one, its feature says it is unavailable. */
  mediaStore?: MediaStore;
  pushGateway?: PushGateway;
  cardEntry?: CardEntry;
}
