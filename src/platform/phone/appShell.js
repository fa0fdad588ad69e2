import { BackHandler, Keyboard } from 'react-native';

export const appShell = {
  // App stores deliver updates, and a phone runs one instance of the app.
  watchForUpdate: () => {},
  subscribeToOtherTabs: () => () => {},

  /** Makes the back button close a sheet or dialog, until the returned function is called. */
  holdModal({ isActive, onClose }) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (!isActive()) return false;
      Keyboard.dismiss();
      onClose();
      return true;
    });
    return () => subscription.remove();
  },
};
