import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Screen, ScreenBody} from '../../components/Screen';
import {ScreenFooter} from '../../components/ScreenFooter';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SwitchRow} from '../../components/SwitchRow';
import {getFragrance} from '../../data/catalog';
import {useServices} from '../../hooks/useServices';
import {useThumbnailUri} from '../../hooks/useThumbnailUri';
import {recordActivity, selectScans, showToast} from '../../store';
import {RADIUS, RAISED_SHADOW} from '../../theme';
import {ShareCard} from './ShareCard';

const IMAGE_WIDTH_PX = 1080;
// On iOS, some ways of closing the share sheet never settle its promise.
const MAX_BUSY_DURATION_MS = 5000;

export function ShareScreen({route}) {
  const {fragranceId, match} = route.params;
  const dispatch = useDispatch();
  const {sharing} = useServices();
  const scan = useSelector(selectScans).find(({id}) => id === match?.scanId);
  const photoUri = useThumbnailUri(scan?.thumbnailPath);
  const cardRef = useRef(null);
  const [cardSize, setCardSize] = useState(null);
  // 'off', 'loading' or 'loaded'. The capture does not wait for images.
  const [photoStatus, setPhotoStatus] = useState('off');
  const [isSharing, setIsSharing] = useState(false);
  const isPhotoIncluded = photoStatus !== 'off';

  async function shareCard() {
    setIsSharing(true);
    const busyTimer = setTimeout(
      () => setIsSharing(false),
      MAX_BUSY_DURATION_MS,
    );
    try {
      await sharing.shareView(cardRef, {
        width: IMAGE_WIDTH_PX,
        height: Math.round((IMAGE_WIDTH_PX * cardSize.height) / cardSize.width),
        fileName: `tincture-${fragranceId}`,
      });
      dispatch(recordActivity({type: 'shareCard', key: fragranceId}));
    } catch {
      dispatch(showToast("Couldn't share the card. Please try again."));
    }
    clearTimeout(busyTimer);
    setIsSharing(false);
  }

  function handlePhotoError() {
    setPhotoStatus('off');
    dispatch(showToast("Couldn't load your photo"));
  }

  return (
    <Screen>
      <ScreenHeader isModal title="Share" />
      <ScreenBody tabIndex={0}>
        <View style={styles.preview}>
          <ShareCard
            ref={cardRef}
            fragrance={getFragrance(fragranceId)}
            match={match}
            photoUri={isPhotoIncluded ? photoUri : null}
            onLayout={({nativeEvent}) => setCardSize(nativeEvent.layout)}
            onPhotoLoad={() =>
              setPhotoStatus(status => (status === 'off' ? status : 'loaded'))
            }
            onPhotoError={handlePhotoError}
          />
        </View>
      </ScreenBody>
      <ScreenFooter>
        {photoUri && (
          <Card>
            <SwitchRow
              title="Include my photo"
              subtitle={
                isPhotoIncluded
                  ? 'On: your photo is on the card'
                  : 'Off: only its colors are shared'
              }
              isOn={isPhotoIncluded}
              onChange={isOn => setPhotoStatus(isOn ? 'loading' : 'off')}
            />
          </Card>
        )}
        <Button
          icon="export-variant"
          label="Share card"
          isLoading={isSharing || !cardSize || photoStatus === 'loading'}
          onPress={shareCard}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: {
    marginHorizontal: 8,
    borderRadius: RADIUS.sheet,
    overflow: 'hidden',
    boxShadow: RAISED_SHADOW,
  },
});
