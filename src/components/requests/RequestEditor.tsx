import SlidersHorizontalIcon from 'lucide-react-native/icons/sliders-horizontal';
import { type FC, useState } from 'react';
import { EMIRATES } from '../../../domain/catalog/emirates';
import {
  retitled,
  withoutTerms,
  withSearch,
} from '../../../domain/requests/compose';
import {
  ANYWHERE,
  checkRequest,
  type RequestContent,
  type RequestInput,
} from '../../../domain/requests/request';
import { decodeSearch } from '../../../domain/search/params';
import type { Search } from '../../../domain/search/search';
import { useEnvironment } from '../../context/EnvironmentContext';
import { useFeedback } from '../../context/FeedbackContext';
import { useWording } from '../../context/LocaleContext';
import { useAction } from '../../hooks/data/useAction';
import { useForm } from '../../hooks/useForm';
import { useGo } from '../../hooks/useGo';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { call } from '../../services/calls';
import { placeText } from '../../utils/describeSearch';
import { newId } from '../../utils/newId';
import { Button } from '../common/Button';
import { Chip, ChipCloud } from '../common/Chip';
import { Failure } from '../common/ErrorLine';
import { FieldFrame } from '../common/FieldFrame';
import { Row } from '../common/layout';
import { OneOfField } from '../common/OneOfField';
import { Body, Footer } from '../common/Screen';
import { Text } from '../common/Text';
import { AmountField, TextField } from '../common/TextField';
import { CategoryTabs } from '../listing/CategoryTabs';
import { FilterSheet } from '../search/FilterSheet';
import { SearchChips } from '../search/SearchChips';

export interface RequestEditorProps {
  /** The request being edited; absent for a new one. */
  id?: string;
  initial: RequestInput;
}

export const RequestEditor: FC<RequestEditorProps> = ({ id, initial }) => {
  const { backend } = useEnvironment();
  const wording = useWording();
  const { t } = wording;
  const { toast } = useFeedback();
  const go = useGo();
  const [draftId] = useState(newId);
  const [refining, setRefining] = useState(false);
  // Once the chips have been set by hand, a change to the title leaves them alone.
  const [corrected, setCorrected] = useState(initial.title !== '');

  const send = useAction(
    (request: RequestContent) =>
      id
        ? call(backend, 'editRequest', { id, request })
        : call(backend, 'submitRequest', { draftId, request }),
    {
      inline: true,
      outdates: ['requests'],
      onDone: () => {
        toast(t('requests.sent'));
        release();
        go.backTo('Requests', { tab: 'mine' });
      },
    },
  );
  const form = useForm(initial, checkRequest, send.run);
  const release = useLeaveGuard(form.dirty);
  const { values } = form;
  const understood = withoutTerms({
    ...decodeSearch(values.search),
    category: values.category,
  });

  const retitle = (changes: Partial<RequestInput>): void =>
    form.set(corrected ? changes : retitled(values, changes));
  const correct = (search: Search): void => {
    setCorrected(true);
    setRefining(false);
    form.set(withSearch(values, search));
  };

  return (
    <>
      <Body attempts={form.attempts}>
        <TextField
          {...form.text('title')}
          label={t('requests.what')}
          placeholder={t('requests.example')}
          onChangeText={title => retitle({ title })}
        />
        <CategoryTabs
          value={values.category}
          onChange={category => retitle({ category })}
        />
        <FieldFrame
          label={t('requests.understood')}
          hint={t('requests.understoodHint')}
        >
          <ChipCloud>
            <SearchChips search={understood} onChange={correct} />
            <Chip
              icon={SlidersHorizontalIcon}
              label={t('requests.refine')}
              onPress={() => setRefining(true)}
            />
          </ChipCloud>
        </FieldFrame>
        <Row gap={10}>
          <AmountField
            {...form.text('budgetMinAED')}
            grow
            label={t('requests.budgetMin')}
            placeholder="0"
          />
          <AmountField
            {...form.text('budgetMaxAED')}
            grow
            label={t('requests.budgetMax')}
          />
        </Row>
        {values.category === 'property' ? (
          <Text type="caption" color="muted">
            {t('search.yearlyNote')}
          </Text>
        ) : null}
        <OneOfField
          label={t('fields.labels.emirate')}
          values={[ANYWHERE, ...EMIRATES]}
          value={values.emirate}
          labelOf={option => placeText(wording, option)}
          onChange={emirate => form.set({ emirate })}
        />
        <TextField
          {...form.text('requirements')}
          label={t('requests.requirements')}
          optional
          multiline
        />
      </Body>
      <Footer>
        <Failure error={send.error} />
        <Button
          label={t('post.submit')}
          busy={send.busy}
          onPress={form.submit}
        />
      </Footer>
      {refining ? (
        <FilterSheet
          search={understood}
          sort="newest"
          onChange={correct}
          onClose={() => setRefining(false)}
        />
      ) : null}
    </>
  );
};
