import { z } from 'zod/v3';
import type { Standing } from '../account/user';
import { typedNumberSchema } from '../calls/call';
import { EMIRATES } from '../catalog/emirates';
import { entriesOf, unique } from '../collections';
import {
  checkAll,
  type CheckedForm,
  checkInteger,
  checkLine,
  checkText,
  isMissing,
  refused,
} from '../input/checks';
import { CATEGORIES } from '../listing/category';
import { TITLE_LENGTH } from '../listing/checkListing';
import { PRICE_FIELD } from '../listing/fields/common';
import type { Rejection } from '../moderation/verdict';
import {
  decodeSearch,
  ENCODED_SEARCH_LIMIT,
  encodeSearch,
} from '../search/params';
import type { Criteria } from '../search/search';
import { titleTerms } from '../search/text/glossary';
import { type Watch, watchOf } from '../search/watch';
import type { Millis } from '../time';

export const REQUIREMENTS_LENGTH = { min: 0, max: 2000 };

export const ANYWHERE = 'any';

export const requestInputSchema = z.object({
  category: z.enum(CATEGORIES),
  title: z.string(),
  requirements: z.string(),
  budgetMinAED: typedNumberSchema,
  budgetMaxAED: typedNumberSchema,
  emirate: z.enum([ANYWHERE, ...EMIRATES]),
  /** What the title was understood to mean, as its author corrected it. */
  search: z.string().max(ENCODED_SEARCH_LIMIT),
});

export type RequestInput = z.infer<typeof requestInputSchema>;

/** Once checked, `search` also holds the category, the budget and the emirate. */
export interface RequestContent extends RequestInput {
  budgetMinAED: number;
  budgetMaxAED: number;
}

export interface WantedRequest
  extends RequestContent, Watch, Rejection, Standing {
  id: string;
  ownerId: string;
  status: 'pending' | 'live' | 'closed' | 'rejected' | 'removed';
  version: number;
  topics: string[];
  /** The listings that sellers last answered it with, newest first. */
  answerIds: string[];
  queuedAt: Millis | null;
  createdAt: Millis;
}

const fullSearch = ({
  search,
  category,
  emirate,
  budgetMinAED,
  budgetMaxAED,
}: RequestContent): string => {
  const understood = decodeSearch(search);
  return encodeSearch({
    ...understood,
    category,
    choices: {
      ...understood.choices,
      emirate: emirate === ANYWHERE ? undefined : [emirate],
    },
    ranges: {
      ...understood.ranges,
      priceAED: { min: budgetMinAED, max: budgetMaxAED },
    },
  });
};

export const checkRequest = (
  input: RequestInput,
): CheckedForm<RequestContent> => {
  const min = checkInteger(
    isMissing(input.budgetMinAED) ? 0 : input.budgetMinAED,
    { ...PRICE_FIELD, min: 0 },
  );
  const max = checkInteger(input.budgetMaxAED, PRICE_FIELD);
  const checked = checkAll({
    title: checkLine(input.title, TITLE_LENGTH),
    requirements: checkText(input.requirements, REQUIREMENTS_LENGTH),
    budgetMinAED:
      (min.value ?? 0) > (max.value ?? Infinity)
        ? refused('min-above-max')
        : min,
    budgetMaxAED: max,
  });
  if (checked.problems) {
    return checked;
  }
  const content = { ...input, ...checked.value };
  return { value: { ...content, search: fullSearch(content) } };
};

/** What criteria are about, in no language, so that Arabic finds an English request. */
export const topicsOf = ({ choices, digits, words }: Criteria): string[] => [
  ...entriesOf(choices)
    .filter(([key]) => key !== 'emirate')
    .flatMap(([key, values]) => values.map(value => `${key}:${value}`)),
  ...Object.values(digits),
  ...words,
];

/** The fields by which listings and people find a request. */
export const findableBy = ({
  search,
  title,
}: RequestContent): Watch & Pick<WantedRequest, 'topics'> => {
  const wanted = decodeSearch(search);
  return {
    ...watchOf(wanted),
    topics: unique([...topicsOf(wanted), ...titleTerms(title)]),
  };
};

export const canCloseRequest = ({ status }: WantedRequest): boolean =>
  status === 'live' || status === 'pending';

export const canEditRequest = ({ status }: WantedRequest): boolean =>
  status !== 'removed';
