import {BackHandler} from 'react-native';
import {createBackButton} from './backButton';

const removeSubscription = jest.fn();
const addEventListener = jest
  .spyOn(BackHandler, 'addEventListener')
  .mockReturnValue({remove: removeSubscription});

test('subscribeToPress listens to the hardware back button', () => {
  const listener = jest.fn();

  createBackButton().subscribeToPress(listener);

  expect(addEventListener).toHaveBeenCalledWith('hardwareBackPress', listener);
});

test('the returned function removes the subscription', () => {
  const unsubscribe = createBackButton().subscribeToPress(jest.fn());

  unsubscribe();

  expect(removeSubscription).toHaveBeenCalledTimes(1);
});
