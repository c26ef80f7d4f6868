import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {AppText} from './AppText';
import {BottleShelf} from './bottle/BottleShelf';
import {IconCircle} from './IconCircle';

/** An empty or error state. Without `icon` it shows the shelf; `children` says what to do next. */
export function EmptyState({
  icon,
  title,
  message,
  isAnnounced = false,
  children,
}) {
  useAnnouncement(isAnnounced && title);

  return (
    <View style={styles.state}>
      {icon ? <IconCircle name={icon} size={80} /> : <BottleShelf />}
      <View style={styles.text}>
        <AppText isCentered role="heading" variant="title">
          {title}
        </AppText>
        <AppText isCentered color="textMuted">
          {message}
        </AppText>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    paddingHorizontal: 12,
    paddingVertical: 20,
  },
  text: {alignSelf: 'stretch', gap: 8},
  actions: {minWidth: 200, maxWidth: '100%', gap: 10},
});
