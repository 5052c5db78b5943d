import type { FC } from 'react';
import { plainText } from '../../domain/input/text';
import { TITLE_LENGTH } from '../../domain/listing/checkListing';
import { requestFor, withoutTerms } from '../../domain/requests/compose';
import { requestInputSchema } from '../../domain/requests/request';
import { decodeSearch } from '../../domain/search/params';
import { partsOf } from '../../domain/search/refine';
import { Loaded } from '../components/common/Loaded';
import { Screen } from '../components/common/Screen';
import { RequestEditor } from '../components/requests/RequestEditor';
import { useWording } from '../context/LocaleContext';
import { useDoc } from '../hooks/data/useDoc';
import type { ScreenProps } from '../navigation/routes';
import { searchText } from '../utils/describeSearch';

export const RequestFormScreen: FC<ScreenProps<'RequestForm'>> = ({
  route,
}) => {
  const wording = useWording();
  const { id, search: encoded = '' } = route.params ?? {};
  const existing = useDoc('requests', id);
  const search = decodeSearch(encoded);
  const wanted = withoutTerms(search);
  const title =
    partsOf(wanted).length > 0
      ? plainText(searchText(wording, wanted)).slice(0, TITLE_LENGTH.max)
      : '';

  return (
    <Screen header={wording.t(id ? 'requests.edit' : 'requests.post')}>
      {id ? (
        <Loaded from={existing}>
          {request => (
            <RequestEditor
              id={id}
              initial={requestInputSchema.parse(request)}
            />
          )}
        </Loaded>
      ) : (
        <RequestEditor initial={requestFor(search, title)} />
      )}
    </Screen>
  );
};
