import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Carousel} from '../../components/Carousel';
import {ListRow} from '../../components/ListRow';
import {ScanThumbnail} from '../../components/ScanThumbnail';
import {Section} from '../../components/Section';
import {TextButton} from '../../components/TextButton';
import {Touchable} from '../../components/Touchable';
import {formatRelativeDate} from '../../domain/formatting';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {useReopenScan} from '../../hooks/useReopenScan';
import {selectScans, selectToday} from '../../store';

const RECENT_SCAN_COUNT = 4;
const THUMBNAIL_SIZE = 132;
const LARGE_TEXT_THUMBNAIL_SIZE = 220;

export function RecentScans() {
  const navigation = useNavigation();
  const reopenScan = useReopenScan();
  const scans = useSelector(selectScans);
  const today = useSelector(selectToday);
  const size = useIsLargeText() ? LARGE_TEXT_THUMBNAIL_SIZE : THUMBNAIL_SIZE;

  if (scans.length === 0) {
    return (
      <Section title="Recent scans">
        <Card>
          <ListRow
            icon="history"
            title="No scans yet"
            subtitle="Every scan is kept here, free to open again."
          />
        </Card>
      </Section>
    );
  }

  return (
    <Section
      title="Recent scans"
      action={
        <TextButton
          label="See all"
          aria-label="See all scans"
          onPress={() => navigation.navigate('History')}
        />
      }>
      <Carousel>
        {scans.slice(0, RECENT_SCAN_COUNT).map(scan => {
          const dateText = formatRelativeDate(scan.date, today);
          return (
            <Touchable
              key={scan.id}
              aria-label={`Open scan: ${scan.moodLabel}, ${dateText}`}
              style={{width: size}}
              onPress={() => reopenScan(scan.id)}>
              <ScanThumbnail scan={scan} size={size} />
              <AppText variant="captionStrong" style={styles.mood}>
                {scan.moodLabel}
              </AppText>
              <AppText variant="footnote" color="textMuted">
                {dateText}
              </AppText>
            </Touchable>
          );
        })}
      </Carousel>
    </Section>
  );
}

const styles = StyleSheet.create({
  mood: {marginTop: 6},
});
