import type { FC, PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { entriesOf } from '../../../domain/collections';
import { ATTR_FIELDS, type FieldKey } from '../../../domain/listing/fields';
import type { ListingBody } from '../../../domain/listing/listing';
import { RADIUS, TINTS } from '../../constants/theme';
import { useWording } from '../../context/LocaleContext';
import { optionText, valueText } from '../../utils/describeListing';
import type { Wording } from '../../utils/wording';
import { FieldFrame } from '../common/FieldFrame';
import { Column } from '../common/layout';
import { Text } from '../common/Text';
import { ContactSheet } from './ContactSheet';

const textsOf = (
  wording: Wording,
  body: ListingBody,
): Partial<Record<FieldKey | 'title' | 'description', string>> => ({
  title: body.title,
  description: body.description,
  priceAED: wording.format.money(body.priceAED),
  emirate: optionText(wording, 'emirate', body.emirate),
  ...Object.fromEntries(
    ATTR_FIELDS[body.category].map(({ key }) => [
      key,
      valueText(wording, key, body.attrs[key] ?? []),
    ]),
  ),
});

const Side: FC<PropsWithChildren<{ side: 'before' | 'after' }>> = ({
  side,
  children,
}) => {
  const { t } = useWording();
  const tone = side === 'before' ? 'bad' : 'good';
  return (
    <Column gap={2} style={[styles.side, { backgroundColor: TINTS[tone] }]}>
      <Text type="kicker" color={tone}>
        {t(`moderation.${side}`)}
      </Text>
      {children}
    </Column>
  );
};

/** What a revision changes, as before and after. */
export const Changes: FC<{ before: ListingBody; after: ListingBody }> = ({
  before,
  after,
}) => {
  const wording = useWording();
  const { t } = wording;
  const old = textsOf(wording, before);
  return (
    <>
      {entriesOf(textsOf(wording, after))
        .filter(([key, text]) => text !== old[key])
        .map(([key, text]) => (
          <FieldFrame key={key} label={t(`fields.labels.${key}`)}>
            <Side side="before">
              <Text own>{old[key]}</Text>
            </Side>
            <Side side="after">
              <Text own>{text}</Text>
            </Side>
          </FieldFrame>
        ))}
      {before.mediaIds.join() === after.mediaIds.join() ? null : (
        <FieldFrame label={t('listing.photos')}>
          <Side side="before">
            <ContactSheet body={before} />
          </Side>
          <Side side="after">
            <ContactSheet body={after} />
          </Side>
        </FieldFrame>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  side: { padding: 10, borderRadius: RADIUS.field },
});
