import type { Source } from '../../domain/data/query';
import type { Device } from '../device/device';
import type { Backend } from '../services/backend';
import { strictContext } from './strictContext';

export interface AppSettings {
  supportEmail: string;
  /** What shared links start with. */
  linkOrigin: string;
}

/** What the entry point handed in. */
export interface Environment {
  backend: Backend;
  source: Source;
  device: Device;
  settings: AppSettings;
}

export const [EnvironmentContext, useEnvironment] =
  strictContext<Environment>('The environment');
