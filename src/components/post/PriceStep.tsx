import PhoneIcon from 'lucide-react-native/icons/phone';
import type { FC } from 'react';
import { parseAmount } from '../../../domain/input/amount';
import { checkAttrs } from '../../../domain/listing/checkAttrs';
import { needsPhone } from '../../../domain/listing/checkListing';
import { CONTACT_METHODS } from '../../../domain/listing/listing';
import { useWording } from '../../context/LocaleContext';
import { usePriceGuide } from '../../hooks/listing/usePriceGuide';
import { ContactForm } from '../account/ContactForm';
import { Banner } from '../common/Banner';
import { FieldFrame } from '../common/FieldFrame';
import { Panel } from '../common/layout';
import { AmountField } from '../common/TextField';
import { ToggleRow } from '../common/ToggleRow';
import { CONTACT_ICONS } from '../detail/ContactBar';
import { GuideChart } from '../guide/GuideChart';
import type { StepProps } from './CategoryStep';

export const PriceStep: FC<StepProps> = ({
  wizard: { user, draft, change, errorOf },
}) => {
  const { t } = useWording();
  const { category, contact } = draft;
  const { attrs } = checkAttrs(category, draft.attrs, Date.now());
  const guide = usePriceGuide({
    id: draft.listingId ?? undefined,
    ownerId: user.id,
    category,
    emirate: draft.emirate ?? 'dubai',
    attrs,
  });
  const price = String(draft.priceAED);

  return (
    <>
      <AmountField
        label={t('fields.labels.priceAED')}
        hint={
          attrs.rentPeriod
            ? t(`fields.options.rentPeriod.${attrs.rentPeriod}`)
            : undefined
        }
        value={price}
        error={errorOf('priceAED')}
        onChangeText={priceAED => change({ priceAED })}
      />
      {guide ? (
        <GuideChart guide={guide} priceAED={parseAmount(price)} />
      ) : null}
      <FieldFrame
        label={t('post.contactMethods')}
        hint={t('post.contactHint')}
        error={errorOf('contact')}
      >
        <Panel gap={4}>
          {CONTACT_METHODS.map(method => (
            <ToggleRow
              key={method}
              icon={CONTACT_ICONS[method]}
              label={t(`listing.contact.${method}`)}
              value={contact[method]}
              onChange={on => change({ contact: { ...contact, [method]: on } })}
            />
          ))}
        </Panel>
      </FieldFrame>
      {needsPhone(draft) && !user.phone ? (
        <Panel>
          <Banner
            tone="caution"
            icon={PhoneIcon}
            body={t('errors.phone-required')}
          />
          <ContactForm kind="phone" />
        </Panel>
      ) : null}
    </>
  );
};
