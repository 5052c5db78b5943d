import { strictContext } from './strictContext';

export interface Question {
  title: string;
  body: string;
  confirmLabel: string;
  destructive?: boolean;
}

export interface Feedback {
  toast(text: string): void;
  /** Shows a failure that has no field to stand beside. */
  toastError(error: unknown): void;
  confirm(question: Question): Promise<boolean>;
}

export const [FeedbackContext, useFeedback] =
  strictContext<Feedback>('Feedback');
