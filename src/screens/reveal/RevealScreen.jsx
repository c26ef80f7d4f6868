import {useCallback, useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useDispatch, useStore} from 'react-redux';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {LightStatusBar} from '../../components/LightStatusBar';
import {Screen, ScreenBody} from '../../components/Screen';
import {ScreenFooter} from '../../components/ScreenFooter';
import {ScreenHeader} from '../../components/ScreenHeader';
import {getFragrance} from '../../data/catalog';
import {formatWeekday} from '../../domain/formatting';
import {revealDailyScent, selectDailyScent} from '../../store';
import {RevealBackdrop, RevealBottle} from './RevealBottle';
import {RevealCaption} from './RevealCaption';

export function RevealScreen({navigation}) {
  const dispatch = useDispatch();
  const store = useStore();
  // Read once, so that midnight does not swap in tomorrow's sealed scent.
  const [dailyScent, setDailyScent] = useState(null);
  const [isCaptionVisible, setIsCaptionVisible] = useState(false);
  const showCaption = useCallback(() => setIsCaptionVisible(true), []);

  useEffect(() => {
    dispatch(revealDailyScent());
    setDailyScent(selectDailyScent(store.getState()));
  }, [dispatch, store]);

  if (!dailyScent) {
    return <Screen background="heroDeep" />;
  }

  const {date, fragranceId, isNew} = dailyScent;
  const fragrance = getFragrance(fragranceId);

  return (
    <Screen background="heroDeep">
      <LightStatusBar />
      <RevealBackdrop />
      <ScreenHeader isModal color="onHero" />
      <ScreenBody style={styles.body}>
        <AppText isCentered variant="eyebrow" color="heroHighlight">
          Scent of the Day · {formatWeekday(date)}
        </AppText>
        <RevealBottle fragrance={fragrance} onShakeEnd={showCaption} />
        {isCaptionVisible && (
          <RevealCaption fragrance={fragrance} isNew={isNew} />
        )}
      </ScreenBody>
      <ScreenFooter>
        <Button
          label="See the notes"
          onPress={() => navigation.replace('Detail', {fragranceId})}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: {alignItems: 'center'},
});
