import { useFormik } from 'formik';
import { useEffect, useRef, useState } from 'react';
import type { User } from '../../../domain/account/user';
import type { CallOutput } from '../../../domain/calls/contract';
import { accepted, Refusal } from '../../../domain/calls/errors';
import {
  checkListing,
  ensureCanPost,
  type ListingProblemKey,
  needsPhone,
} from '../../../domain/listing/checkListing';
import {
  type Draft,
  DRAFT_STEPS,
  draftProblems,
  type DraftStep,
  inputOf,
  stepsWith,
} from '../../../domain/listing/draft';
import { useEnvironment } from '../../context/EnvironmentContext';
import { useWording } from '../../context/LocaleContext';
import { call } from '../../services/calls';
import { LISTING_TOPICS } from '../data/loadable';
import { type Action, useAction } from '../data/useAction';
import { useDrafts } from './useDrafts';
import { type Uploads, useUploads } from './useUploads';

export interface Wizard {
  user: User;
  draft: Draft;
  change(update: Partial<Draft> | ((draft: Draft) => Draft)): void;
  errorOf(key: ListingProblemKey): string | undefined;
  /** Rises each time that problems stop the seller from going on. */
  stops: number;
  hasErrors: boolean;
  uploads: Uploads;
  goTo(step: DraftStep): void;
  next(): void;
  /** Null on the first step. */
  back: (() => void) | null;
  submit: Action<void>;
  result: CallOutput<'submitListing'> | null;
}

export const useWizard = (user: User, initial: Draft): Wizard => {
  const { backend } = useEnvironment();
  const { problemText } = useWording();
  const { keep, discard } = useDrafts();
  const [stops, setStops] = useState(0);
  const [result, setResult] = useState<Wizard['result']>(null);
  const {
    values: draft,
    setValues,
    submitForm,
  } = useFormik({
    initialValues: initial,
    validateOnChange: false,
    onSubmit: async () => advance(),
  });

  // Formik hands an updater the values last drawn, so two uploads ending at once would clash.
  const latest = useRef(initial);
  const change: Wizard['change'] = update => {
    const { current } = latest;
    const next =
      typeof update === 'function'
        ? update(current)
        : { ...current, ...update };
    latest.current =
      next.step === current.step ? { ...next, touched: true } : next;
    void setValues(latest.current);
  };
  const uploads = useUploads(draft, update =>
    change(current => ({ ...current, media: update(current.media) })),
  );

  const isBegun = Object.keys(draft.attrs).length > 0;
  useEffect(() => {
    if (isBegun && !result) {
      void keep(draft);
    }
  }, [draft, isBegun, keep, result]);

  const problems = draftProblems(draft, Date.now());
  const faulty = stepsWith({
    ...problems,
    ...(!user.phone && needsPhone(draft) && { contact: { code: 'invalid' } }),
  });
  const steps = DRAFT_STEPS.slice(draft.listingId ? 1 : 0);
  const previous = steps[steps.indexOf(draft.step) - 1];

  const goTo = (step: DraftStep): void => {
    setStops(0);
    change({ step });
  };

  const submit = useAction(
    async () => {
      const listing = inputOf(draft);
      ensureCanPost(accepted(checkListing(listing, Date.now())), user);
      return draft.listingId
        ? call(backend, 'editListing', { id: draft.listingId, listing })
        : call(backend, 'submitListing', { draftId: draft.id, listing });
    },
    {
      inline: true,
      outdates: LISTING_TOPICS,
      onDone: output => {
        setResult(output);
        void discard(draft);
      },
      onFailed: error => {
        // Files that the store has dropped go up again from the phone's copies.
        const lost = (error instanceof Refusal && error.details.mediaIds) || [];
        change(current => ({
          ...current,
          media: current.media.map(item =>
            lost.includes(item.id) ? { ...item, url: null } : item,
          ),
        }));
      },
    },
  );

  function advance(): void {
    const following = steps[steps.indexOf(draft.step) + 1];
    const stop = following
      ? faulty.find(step => step === draft.step)
      : faulty[0];
    if (stop) {
      change({ step: stop });
      setStops(stops + 1);
    } else if (following) {
      goTo(following);
    } else {
      submit.run();
    }
  }

  return {
    user,
    draft,
    change,
    errorOf: key => (stops > 0 ? problemText(problems[key]) : undefined),
    stops,
    hasErrors: stops > 0 && faulty.includes(draft.step),
    uploads,
    goTo,
    next: submitForm,
    back: previous ? () => goTo(previous) : null,
    submit,
    result,
  };
};
