import type { Intent } from '../navigation/routes';
import { strictContext } from './strictContext';

export type Perform = (intent: Intent) => Promise<void>;

/** Does what a member asked for. A guest is sent to sign in first, and it follows then. */
export const [IntentContext, useIntent] = strictContext<Perform>('Intents');
