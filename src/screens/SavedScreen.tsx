import HeartIcon from 'lucide-react-native/icons/heart';
import { type FC, useState } from 'react';
import { MembersOnly } from '../components/account/MembersOnly';
import { Header } from '../components/common/Header';
import { Pinned, Screen } from '../components/common/Screen';
import { Segments } from '../components/common/Segments';
import { SavedListings } from '../components/saved/SavedListings';
import { SavedSearchList } from '../components/saved/SavedSearchList';
import { useWording } from '../context/LocaleContext';

const TABS = ['listings', 'searches'] as const;

export const SavedScreen: FC = () => {
  const { t } = useWording();
  const [tab, setTab] = useState<(typeof TABS)[number]>('listings');
  return (
    <Screen header={<Header root title={t('home.tabs.Saved')} />}>
      <MembersOnly icon={HeartIcon} body={t('saved.emptyBody')}>
        {() => (
          <>
            <Pinned>
              <Segments
                values={TABS}
                value={tab}
                labelOf={option => t(`saved.tabs.${option}`)}
                onChange={setTab}
              />
            </Pinned>
            {tab === 'listings' ? <SavedListings /> : <SavedSearchList />}
          </>
        )}
      </MembersOnly>
    </Screen>
  );
};
