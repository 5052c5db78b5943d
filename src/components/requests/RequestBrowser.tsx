import ArrowDownUpIcon from 'lucide-react-native/icons/arrow-down-up';
import LayoutGridIcon from 'lucide-react-native/icons/layout-grid';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import MegaphoneIcon from 'lucide-react-native/icons/megaphone';
import { type FC, useState } from 'react';
import { EMIRATES } from '../../../domain/catalog/emirates';
import type { Cursor } from '../../../domain/data/query';
import { CATEGORIES, type Category } from '../../../domain/listing/category';
import {
  readRequests,
  type RequestSort,
} from '../../../domain/requests/browse';
import {
  ANYWHERE,
  type RequestInput,
  type WantedRequest,
} from '../../../domain/requests/request';
import {
  type ParsedQuery,
  SEARCH_TEXT_LIMIT,
} from '../../../domain/search/search';
import { parseQuery } from '../../../domain/search/text/parseQuery';
import { useEnvironment } from '../../context/EnvironmentContext';
import { useWording } from '../../context/LocaleContext';
import { useHiddenOwners } from '../../hooks/account/useHiddenOwners';
import { usePages } from '../../hooks/data/usePages';
import { useSettled } from '../../hooks/useSettled';
import { placeText } from '../../utils/describeSearch';
import { EmptyState } from '../common/EmptyState';
import { Input } from '../common/Input';
import { Column, Strip } from '../common/layout';
import { PagedList } from '../common/PagedList';
import { PickerChip } from '../common/PickerChip';
import { renderRequest } from './RequestSummary';

const ALL = 'all';
const TYPING_DELAY = 300;

export const RequestBrowser: FC = () => {
  const { source } = useEnvironment();
  const wording = useWording();
  const { t } = wording;
  const { hiddenOwners, known } = useHiddenOwners();
  const [text, setText] = useState('');
  const [category, setCategory] = useState<Category | typeof ALL>(ALL);
  const [emirate, setEmirate] = useState<RequestInput['emirate']>(ANYWHERE);
  const [sort, setSort] = useState<RequestSort>('newest');

  const parsed = parseQuery(useSettled(text, TYPING_DELAY));
  const criteria: ParsedQuery = {
    ...parsed,
    category: category === ALL ? parsed.category : category,
    choices:
      emirate === ANYWHERE
        ? parsed.choices
        : { ...parsed.choices, emirate: [emirate] },
  };
  const browse = { criteria, sort, hiddenOwners };
  const requests = usePages<WantedRequest, Cursor>(
    ['requests', browse],
    after => readRequests(source, browse, after),
    { enabled: known },
  );

  return (
    <PagedList
      list={requests}
      renderItem={renderRequest}
      header={
        <Column gap={6}>
          <Input
            label={t('requests.search')}
            placeholder={t('requests.search')}
            inputMode="search"
            maxLength={SEARCH_TEXT_LIMIT}
            value={text}
            onChangeText={setText}
          />
          <Strip>
            <PickerChip
              title={t('requests.category')}
              icon={LayoutGridIcon}
              values={[ALL, ...CATEGORIES]}
              value={category}
              labelOf={option =>
                option === ALL
                  ? t('requests.allCategories')
                  : t(`fields.categories.${option}`)
              }
              onChange={setCategory}
            />
            <PickerChip
              title={t('fields.labels.emirate')}
              icon={MapPinIcon}
              values={[ANYWHERE, ...EMIRATES]}
              value={emirate}
              labelOf={option => placeText(wording, option)}
              onChange={setEmirate}
            />
            <PickerChip
              title={t('search.sortBy')}
              icon={ArrowDownUpIcon}
              values={['newest', 'budget']}
              value={sort}
              labelOf={option => t(`requests.sorts.${option}`)}
              onChange={setSort}
            />
          </Strip>
        </Column>
      }
      empty={
        <EmptyState
          icon={MegaphoneIcon}
          title={t('requests.noneTitle')}
          body={t('requests.noneBody')}
        />
      }
    />
  );
};
