import {memo, useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {AppText} from '../../components/AppText';
import {Medallion} from '../../components/Medallion';
import {Section} from '../../components/Section';
import {Touchable} from '../../components/Touchable';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {useListWindow} from '../../hooks/useListWindow';
import {selectBadges} from '../../store';
import {GUTTER} from '../../theme';
import {BadgeSheet} from './BadgeSheet';

const BadgeTile = memo(function BadgeTile({badge, columnCount, onPress}) {
  const {title, icon, category, earnedDate} = badge;
  const isEarned = earnedDate !== null;

  return (
    <Touchable
      aria-label={`${title} badge, ${isEarned ? 'earned' : 'locked'}`}
      style={[styles.tile, {width: `${100 / columnCount}%`}]}
      onPress={() => onPress(badge)}>
      <Medallion
        icon={icon}
        category={category}
        size={68}
        isEarned={isEarned}
      />
      <AppText
        isCentered
        variant="footnote"
        color={isEarned ? 'text' : 'textMuted'}>
        {title}
      </AppText>
    </Touchable>
  );
});

/** The Passport's windowed list: `children`, then the badges, earned ones first. */
export function BadgeGrid({children}) {
  const badges = useSelector(selectBadges);
  const [openBadge, setOpenBadge] = useState(null);
  const windowProps = useListWindow();
  const columnCount = useIsLargeText() ? 2 : 4;
  const earnedBadges = badges.filter(badge => badge.earnedDate !== null);
  const lockedBadges = badges.filter(badge => badge.earnedDate === null);

  return (
    <>
      <FlatList
        key={columnCount}
        data={[...earnedBadges, ...lockedBadges]}
        numColumns={columnCount}
        initialNumToRender={1}
        maxToRenderPerBatch={2}
        {...windowProps}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            {children}
            <Section
              title="Badges"
              detail={`${earnedBadges.length}/${badges.length}`}
            />
          </View>
        }
        renderItem={({item}) => (
          <BadgeTile
            badge={item}
            columnCount={columnCount}
            onPress={setOpenBadge}
          />
        )}
      />
      {openBadge && (
        <BadgeSheet badge={openBadge} onClose={() => setOpenBadge(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: GUTTER, paddingVertical: 4},
  header: {gap: 12, marginBottom: 12},
  tile: {alignItems: 'center', gap: 2, paddingBottom: 12},
});
