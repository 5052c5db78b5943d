import type { CardEntry } from '../../src/device/providers';
import { TEST_CARDS } from '../providers/testCards';

/** Instead of a card form, `choose` names one of the test cards. Anything else cancels. */
export const localCardEntry = (
  choose: () => Promise<string | null>,
): CardEntry => ({
  collect: async () => {
    const card = await choose();
    return card && card in TEST_CARDS ? card : null;
  },
});
