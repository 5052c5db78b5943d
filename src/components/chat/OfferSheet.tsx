import { type FC, useState } from 'react';
import { chatKey } from '../../../domain/chat/chat';
import { checkOffer, openingOffers } from '../../../domain/offers/offer';
import { useEnvironment } from '../../context/EnvironmentContext';
import { useWording } from '../../context/LocaleContext';
import type { Chat } from '../../hooks/chat/useChat';
import { useAction } from '../../hooks/data/useAction';
import { useForm } from '../../hooks/useForm';
import { call } from '../../services/calls';
import { newId } from '../../utils/newId';
import { Button } from '../common/Button';
import { Chip, ChipCloud } from '../common/Chip';
import { Failure } from '../common/ErrorLine';
import { Sheet } from '../common/Sheet';
import { AmountField } from '../common/TextField';

export interface OfferSheetProps {
  chat: Chat;
  /** The offer being countered. */
  parentId?: string;
  onClose(): void;
}

export const OfferSheet: FC<OfferSheetProps> = ({
  chat,
  parentId,
  onClose,
}) => {
  const { backend } = useEnvironment();
  const { t, format } = useWording();
  const [key] = useState(newId);
  const asking = chat.card?.priceAED;

  const send = useAction(
    ({ amountAED }: { amountAED: number }) => {
      // The same amount keeps its id, so a retry after a lost reply makes no second offer.
      const offer = { id: `${key}-${amountAED}`, amountAED };
      return parentId
        ? call(backend, 'respondOffer', {
            offerId: parentId,
            response: { ...offer, type: 'counter' },
          })
        : call(backend, 'createOffer', { ...offer, ...chatKey(chat.id) });
    },
    { inline: true, onDone: onClose },
  );
  const form = useForm({ amountAED: '' }, checkOffer, send.run);

  return (
    <Sheet
      title={t(parentId ? 'chat.counterTitle' : 'chat.makeOffer')}
      onClose={onClose}
    >
      <AmountField
        {...form.text('amountAED')}
        label={t('chat.yourOffer')}
        hint={
          asking
            ? t('chat.asking', { amount: format.money(asking) })
            : undefined
        }
        onSubmitEditing={form.submit}
      />
      <ChipCloud>
        {openingOffers(asking ?? 1).map(amount => (
          <Chip
            key={amount}
            label={format.number(amount)}
            onPress={() => form.set({ amountAED: String(amount) })}
          />
        ))}
      </ChipCloud>
      <Failure error={send.error} />
      <Button
        label={t('chat.sendOffer')}
        busy={send.busy}
        onPress={form.submit}
      />
    </Sheet>
  );
};
