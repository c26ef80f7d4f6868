import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText';
import {SplitRow} from './SplitRow';

/** A titled block. `detail` is text and `action` is a control, either one beside the title. */
export function Section({title, detail, action, children}) {
  return (
    <View style={[styles.section, action && styles.sectionWithAction]}>
      <SplitRow>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {detail && (
          <AppText variant="captionStrong" color="primary">
            {detail}
          </AppText>
        )}
        {action}
      </SplitRow>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: 10, marginTop: 8},
  // The control's touch target supplies the spacing.
  sectionWithAction: {gap: 0, marginTop: 0},
});
