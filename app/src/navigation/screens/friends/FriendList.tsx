import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {type FC, useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Spinner} from 'src/components/indicators/Spinner';
import {EmptyState} from 'src/components/ui/EmptyState';
import {useBottomSpace} from 'src/components/ui/Screen';
import {SectionTitle} from 'src/components/ui/SectionTitle';
import {useAccount} from 'src/contexts/RuntimeContext';
import {
  type Entry,
  FILTERS,
  type Filter,
  type Section,
} from 'src/helpers/overview';
import {regionText} from 'src/helpers/regionText';
import {foldForSearch} from 'src/helpers/search';
import {useFriendCount} from 'src/hooks/friends/useFriendCount';
import {useOverview} from 'src/hooks/friends/useOverview';
import {useStillWhileTouched} from 'src/hooks/friends/useStillWhileTouched';
import {useIsStale} from 'src/hooks/system/useIsStale';
import {useAppSelector} from 'src/redux/hooks';
import {GUTTER} from 'src/theme';

import {FriendFilters} from './FriendFilters';
import {FriendRow} from './FriendRow';

// Every mounted row has a ticking timer, so few are kept beyond the edge.
const OFF_SCREEN_POINTS = 80;
// Otherwise a friend who moves to the top would land above the visible part.
const NO_ANCHORING = {disabled: true};

type Item = {section: Section} | {userId: string};

const toItems = (entries: Entry[]): Item[] =>
  entries.flatMap(({person: {userId}, section}, index) =>
    section === entries[index - 1]?.section
      ? [{userId}]
      : [{section}, {userId}],
  );
const keyOf = (item: Item) => ('section' in item ? item.section : item.userId);
const typeOf = (item: Item) => ('section' in item ? 'section' : 'friend');

const Empty: FC<{onShowAll(): void}> = ({onShowAll}) => {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {retryNow} = useAccount();
  const count = useFriendCount();
  const isStale = useIsStale();

  if (count === null && !isStale) return <Spinner />;
  if (count === null) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('friends.notLoadedTitle')}
        body={t('friends.notLoadedBody')}
        action={{label: t('action.retry'), onPress: retryNow}}
      />
    );
  }
  return count === 0 ? (
    <EmptyState
      icon="people-outline"
      title={t('friends.emptyTitle')}
      body={t('friends.emptyBody')}
      action={{label: t('friends.add'), onPress: () => navigate('AddFriend')}}
    />
  ) : (
    <EmptyState
      icon="search"
      title={t('friends.noMatchTitle')}
      body={t('friends.noMatchBody')}
      action={{label: t('friends.showAll'), onPress: onShowAll}}
    />
  );
};

export const FriendList: FC = () => {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const paddingBottom = useBottomSpace() + GUTTER;
  const nicknames = useAppSelector(state => state.nicknames.byUserId);
  const [filter, setFilter] = useState<Filter>('all');
  const [query, setQuery] = useState('');

  const wanted = foldForSearch(query);
  const matches = ({person: {userId, displayName, checkIn}}: Entry) =>
    !wanted ||
    [displayName, nicknames[userId], checkIn && regionText(checkIn)].some(
      text => text && foldForSearch(text).includes(wanted),
    );
  const latestItems = useOverview(entries =>
    toItems(entries.filter(FILTERS[filter]).filter(matches)),
  );
  const [items, touchHandlers] = useStillWhileTouched(latestItems);

  const openFriend = useCallback(
    (userId: string) => navigate('Friend', {userId}),
    [navigate],
  );
  const renderItem = useCallback(
    ({item}: {item: Item}) =>
      'section' in item ? (
        <View style={styles.inset}>
          <SectionTitle>{t(`friends.section.${item.section}`)}</SectionTitle>
        </View>
      ) : (
        <FriendRow userId={item.userId} onOpen={openFriend} />
      ),
    [t, openFriend],
  );

  // The same element, so that a change of order redraws nothing but rows.
  const header = useMemo(
    () => (
      <FriendFilters
        filter={filter}
        query={query}
        onFilter={setFilter}
        onQuery={setQuery}
      />
    ),
    [filter, query],
  );

  return (
    <View style={styles.fill} {...touchHandlers}>
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={keyOf}
        getItemType={typeOf}
        drawDistance={OFF_SCREEN_POINTS}
        maintainVisibleContentPosition={NO_ANCHORING}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={touchHandlers.onScrollBeginDrag}
        onScrollEndDrag={touchHandlers.onScrollEndDrag}
        contentContainerStyle={{paddingBottom}}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <Empty
            onShowAll={() => {
              setFilter('all');
              setQuery('');
            }}
          />
        }
      />
    </View>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  inset: {paddingHorizontal: GUTTER},
});
