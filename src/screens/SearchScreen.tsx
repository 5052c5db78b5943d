import type { LucideIcon } from 'lucide-react-native';
import ClockIcon from 'lucide-react-native/icons/clock';
import SearchIcon from 'lucide-react-native/icons/search';
import { type FC, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { checkText } from '../../domain/input/checks';
import { isBlank } from '../../domain/input/text';
import { searchForText } from '../../domain/search/refine';
import { SEARCH_TEXT_LIMIT } from '../../domain/search/search';
import { suggest } from '../../domain/search/text/suggest';
import { Button } from '../components/common/Button';
import { ErrorLine } from '../components/common/ErrorLine';
import { Header } from '../components/common/Header';
import { Input } from '../components/common/Input';
import { Column } from '../components/common/layout';
import { Menu, type MenuItem } from '../components/common/Menu';
import { Body, Screen } from '../components/common/Screen';
import { CategoryTabs } from '../components/listing/CategoryTabs';
import { RADIUS } from '../constants/theme';
import { useWording } from '../context/LocaleContext';
import { useRecentSearches } from '../hooks/search/useRecentSearches';
import type { ScreenProps } from '../navigation/routes';
import type { RecentSearch } from '../services/storage/stores';
import { isolate } from '../utils/bidi';
import { searchText } from '../utils/describeSearch';

const WARM_UP_AFTER = 350;

export const SearchScreen: FC<ScreenProps<'Search'>> = ({
  route: { params },
  navigation,
}) => {
  const wording = useWording();
  const { t, locale, problemText } = wording;
  const { recent, remember, clear } = useRecentSearches();
  const [text, setText] = useState(params.text ?? '');
  const [category, setCategory] = useState(params.category);
  const { problem } = checkText(text, { min: 0, max: SEARCH_TEXT_LIMIT });
  const typing = !isBlank(text);

  // The first suggestion builds the vocabulary, which is best done before a key is pressed.
  useEffect(() => {
    const timer = setTimeout(() => suggest('a', locale, 'car'), WARM_UP_AFTER);
    return () => clearTimeout(timer);
  }, [locale]);

  const open = (search: RecentSearch): void => {
    if (!isBlank(search.text)) {
      remember(search);
    }
    const target = { category: search.category, q: search.text };
    // Searching again from Results replaces them, so that Back stays one step.
    if (navigation.getState().routes.at(-2)?.name === 'Results') {
      navigation.popTo('Results', target);
    } else {
      navigation.replace('Results', target);
    }
  };
  const submit = (): void =>
    problem ? undefined : open({ text: text.trim(), category });
  const itemOf =
    (icon: LucideIcon) =>
    (search: RecentSearch): MenuItem => ({
      label: isolate(search.text),
      icon,
      onPress: () => open(search),
    });
  const understood = searchForText(text, category);

  return (
    <Screen
      header={
        <Header>
          <Input
            label={t('search.title')}
            placeholder={t(`search.prompts.${category}`)}
            autoFocus
            autoCorrect={false}
            inputMode="search"
            enterKeyHint="search"
            invalid={Boolean(problem)}
            value={text}
            onChangeText={setText}
            onSubmitEditing={submit}
            style={styles.input}
          />
        </Header>
      }
    >
      <Body>
        <ErrorLine text={problemText(problem)} />
        <CategoryTabs value={understood.category} onChange={setCategory} />
        {!typing && recent.length > 0 ? (
          <Column>
            <Menu
              title={t('search.recent')}
              items={recent.map(itemOf(ClockIcon))}
            />
            <Button
              small
              look="plain"
              label={t('search.clearRecent')}
              onPress={clear}
            />
          </Column>
        ) : null}
        {problem ? null : (
          <Menu
            title={t('search.suggestions')}
            items={[
              typing && {
                label: t('search.searchFor', { text: isolate(text.trim()) }),
                value: searchText(wording, understood),
                icon: SearchIcon,
                color: 'action',
                onPress: submit,
              },
              ...suggest(text, locale, category)
                .filter(
                  offer =>
                    offer.text.toLowerCase() !== text.trim().toLowerCase(),
                )
                .map(itemOf(SearchIcon)),
            ]}
          />
        )}
      </Body>
    </Screen>
  );
};

const styles = StyleSheet.create({
  input: { flex: 1, marginEnd: 12, borderRadius: RADIUS.round },
});
