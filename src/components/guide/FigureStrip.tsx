import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { PAGE_SIZE } from '../../../domain/data/query';
import { marketFigures } from '../../../domain/guide/marketFigures';
import type { Search } from '../../../domain/search/search';
import { useWording } from '../../context/LocaleContext';
import { useResults } from '../../hooks/search/useResults';
import { Column, Panel, Row } from '../common/layout';
import { Text } from '../common/Text';

const FIGURES = ['low', 'typical', 'high'] as const;

/** What the newest matches ask. A page sorted by price would be no fair sample. */
export const FigureStrip: FC<{ search: Search }> = ({ search }) => {
  const { t, format } = useWording();
  const figures = marketFigures(
    useResults(search, 'newest').data?.slice(0, PAGE_SIZE) ?? [],
  );
  return figures ? (
    <Panel gap={6} style={styles.strip}>
      <Row wrap apart>
        {FIGURES.map(name => (
          <Column key={name} accessible>
            <Text type="kicker" color="muted">
              {t(`guide.figures.${name}`)}
            </Text>
            <Text type="figure">{format.number(figures[name])}</Text>
          </Column>
        ))}
      </Row>
      <Text type="caption" color="muted">
        {t(figures.yearlyRent ? 'guide.rentsBasis' : 'guide.pricesBasis', {
          total: figures.count,
        })}
      </Text>
    </Panel>
  ) : null;
};

const styles = StyleSheet.create({ strip: { paddingVertical: 10 } });
