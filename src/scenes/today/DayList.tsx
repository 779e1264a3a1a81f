import type {ReactElement} from 'react';
import {View} from 'react-native';
import {RingCard} from 'components/RingCard';
import {Section} from 'components/Section';
import {SyncBanners} from 'components/SyncBanners';
import {Text} from 'components/Text';
import {VirtualList} from 'components/VirtualList';
import {t} from 'i18n';
import {useAppNavigation} from 'navigation/useAppNavigation';
import {styles} from './styles';
import type {DayItem} from './useTodayViewModel';

function DayListItem({item}: {item: DayItem}): ReactElement {
  const navigation = useAppNavigation();
  return item.type === 'tournament' ? (
    <Section
      title={item.name}
      style={styles.tournament}
      accessory={
        <Text variant="caption" color="textSecondary">
          {t('today.ringCount', {count: item.ringCount})}
        </Text>
      }
    />
  ) : (
    <View style={styles.ring}>
      <RingCard
        item={item.summary}
        onPress={() => navigation.navigate('RingLive', {ringId: item.id})}
      />
    </View>
  );
}

export function DayList({items}: {items: DayItem[]}): ReactElement {
  return (
    <VirtualList
      data={items}
      renderItem={({item}) => <DayListItem item={item} />}
      keyExtractor={({id}) => id}
      getItemType={({type}) => type}
      ListHeaderComponent={SyncBanners}
      ListHeaderComponentStyle={styles.banners}
      contentContainerStyle={styles.list}
    />
  );
}
