import type { ServerProvider } from '../../../domain/calls/contract';
import type { MediaItem } from '../../../domain/media/media';
import type { Millis } from '../../../domain/time';

export interface MailSender {
  /** Rejects unless the mail was accepted for delivery. */
  send(mail: { to: string; subject: string; text: string }): Promise<void>;
}

export interface SmsSender {
  /** `to` is in international form. Rejects unless the message was accepted. */
  send(sms: { to: string; text: string }): Promise<void>;
}

export interface Charge {
  /** Ours, and unique to the payment. The processor must be able to find it by this. */
  reference: string;
  amountFils: number;
  cardToken: string;
}

export type ChargeResult =
  { status: 'succeeded'; paymentRef: string } | { status: 'declined' };

export interface PaymentProcessor {
  /** Rejects when the outcome isn't known, as after a time-out. */
  charge(charge: Charge): Promise<ChargeResult>;
  /** Never charges. `unknown` means that the processor has no such payment. */
  lookUp(
    reference: string,
  ): Promise<ChargeResult | { status: 'processing' } | { status: 'unknown' }>;
}

/** The server's side of the store that the app's `MediaStore` uploads to. */
export interface MediaVault {
  /** Describes a file that this user uploaded, and stops them removing it. */
  claim(
    id: string,
    ownerId: string,
  ): Promise<{ item: MediaItem; confidential: boolean } | null>;
  /** A link to a confidential file that works for a few minutes, served `no-store`. */
  briefLink(id: string): Promise<string>;
  /** Succeeds also when the file is already gone. */
  remove(id: string): Promise<void>;
  removeUnclaimed(uploadedBefore: Millis): Promise<void>;
  removeAllOf(ownerId: string): Promise<void>;
}

/** A feature whose provider is missing says so; it never pretends to succeed. */
export interface Providers {
  mail?: MailSender;
  sms?: SmsSender;
  payments?: PaymentProcessor;
  media?: MediaVault;
}

const PROVIDER_NAMES: ServerProvider[] = ['mail', 'sms', 'payments', 'media'];

export const missingFrom = (providers: Providers): ServerProvider[] =>
  PROVIDER_NAMES.filter(name => !providers[name]);
