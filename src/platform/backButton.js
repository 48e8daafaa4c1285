import { BackHandler } from 'react-native';

export const backButton = {
  /** `listener` returns true to keep Android's back press from navigating. */
  subscribe(listener) {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      listener,
    );
    return () => subscription.remove();
  },
};
