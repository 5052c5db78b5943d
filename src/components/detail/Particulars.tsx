import { type FC, memo } from 'react';
import { StyleSheet } from 'react-native';
import { ATTR_FIELDS } from '../../../domain/listing/fields';
import type {
  ListingContent,
  ListingFacts,
} from '../../../domain/listing/listing';
import { RADIUS } from '../../constants/theme';
import { useEnvironment } from '../../context/EnvironmentContext';
import { useWording } from '../../context/LocaleContext';
import { valueText } from '../../utils/describeListing';
import { Banner } from '../common/Banner';
import { BelowFold } from '../common/BelowFold';
import { Panel, Row } from '../common/layout';
import { Section } from '../common/Section';
import { Text } from '../common/Text';

const Specifications: FC<{ facts: ListingFacts }> = ({
  facts: { category, attrs },
}) => {
  const wording = useWording();
  return (
    <Row wrap style={styles.grid}>
      {ATTR_FIELDS[category].map(({ key }) => {
        const text = valueText(wording, key, attrs[key] ?? []);
        return text ? (
          <Panel key={key} accessible gap={2} style={styles.cell}>
            <Text type="caption" color="muted">
              {wording.t(`fields.labels.${key}`)}
            </Text>
            <Text type="strong">{text}</Text>
          </Panel>
        ) : null;
      })}
    </Row>
  );
};

/** Specifications, description and map. */
export const Particulars = memo<{ content: ListingContent }>(({ content }) => {
  const { PinMap } = useEnvironment().device;
  const { t } = useWording();
  const pin = { lat: content.lat, lng: content.lng };
  return (
    <>
      <Section title={t('listing.specifications')}>
        <Specifications facts={content} />
      </Section>
      {content.description ? (
        <Section title={t('fields.labels.description')}>
          <Text own selectable>
            {content.description}
          </Text>
        </Section>
      ) : null}
      {content.attrs.kind ? (
        <Banner
          tone="muted"
          body={t(`listing.transfer.${content.attrs.kind}`)}
        />
      ) : null}
      <Section title={t('listing.location')}>
        <BelowFold height={styles.map.height}>
          <PinMap
            centre={pin}
            pin={pin}
            label={t('listing.map')}
            style={styles.map}
          />
        </BelowFold>
      </Section>
    </>
  );
});

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  cell: {
    flexGrow: 1,
    flexBasis: '40%',
    paddingVertical: 10,
    borderRadius: RADIUS.field,
  },
  map: { height: 180, borderRadius: RADIUS.row, overflow: 'hidden' },
});
