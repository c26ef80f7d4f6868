import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {ScanThumbnail} from '../../components/ScanThumbnail';
import {Touchable} from '../../components/Touchable';
import {getFragrance} from '../../data/catalog';
import {formatRelativeDate} from '../../domain/formatting';
import {useReopenScan} from '../../hooks/useReopenScan';
import {selectToday} from '../../store';

export const HistoryRow = memo(function HistoryRow({scan, onDelete}) {
  const reopenScan = useReopenScan();
  const dateText = formatRelativeDate(scan.date, useSelector(selectToday));
  const bestFragrance = getFragrance(scan.matches[0]?.fragranceId);
  const label = `${scan.moodLabel}, ${dateText}`;

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`Open scan: ${label}`}
        style={styles.summary}
        onPress={() => reopenScan(scan.id)}>
        <ScanThumbnail scan={scan} size={72} />
        <View style={styles.text}>
          <AppText variant="eyebrow" color="accent">
            {dateText}
          </AppText>
          <AppText variant="name">{scan.moodLabel}</AppText>
          {bestFragrance && (
            <AppText variant="caption" color="textMuted">
              Best match: {bestFragrance.name}
            </AppText>
          )}
        </View>
      </Touchable>
      <IconButton
        icon="trash-can-outline"
        color="textMuted"
        label={`Delete scan: ${label}`}
        onPress={() => onDelete(scan.id)}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {flexDirection: 'row', marginTop: 10, paddingRight: 4},
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 10,
    paddingLeft: 10,
  },
  text: {flex: 1, gap: 2},
});
