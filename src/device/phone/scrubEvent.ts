import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';
import { plainText } from '../../../domain/input/text';

const HIDDEN = '[hidden]';

/** Marks a link, a path or an e-mail, also a percent-encoded one. */
const ADDRESS_SIGN = /[/@]|%2F|%40/i;
/** Such as "(auth/network-request-failed).", which only looks like a path. */
const FIREBASE_CODE = /^\(?(app|auth|firestore|functions)\/[a-z-]+[).:]*$/;
/** Four digits or more, however grouped: an HTTP status stays readable. */
const LONG_NUMBER = /\d(?:\W{0,3}\d){3,}/g;

const isAddress = (word: string): boolean =>
  ADDRESS_SIGN.test(word) && !FIREBASE_CODE.test(word);

const scrubText = (text: string | undefined): string | undefined =>
  text &&
  plainText(text)
    .replace(/\S+/g, word => (isAddress(word) ? HIDDEN : word))
    .replace(LONG_NUMBER, HIDDEN);

/** The stack parser takes a link on a later line of the message for a frame. */
const pointsAtCode = (frame: StackFrame): boolean =>
  frame.lineno !== undefined || frame.instruction_addr !== undefined;

const scrubException = (exception: Exception): Exception => ({
  ...exception,
  value: scrubText(exception.value),
  stacktrace: exception.stacktrace && {
    frames: exception.stacktrace.frames?.filter(pointsAtCode),
  },
});

/** Keeps phone numbers, e-mails, sign-in codes and file addresses on the phone. */
export const scrubEvent = (event: ErrorEvent): ErrorEvent => ({
  ...event,
  message: scrubText(event.message),
  exception: event.exception && {
    values: event.exception.values?.map(scrubException),
  },
  breadcrumbs: undefined,
  extra: undefined,
  logentry: undefined,
  request: undefined,
  user: undefined,
});
