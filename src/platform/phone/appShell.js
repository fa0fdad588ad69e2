import { BackHandler, Keyboard } from 'react-native';

export const appShell = {
  // App stores deliver updates, and a phone runs one instance of the app.
  watchForUpdate: () => {},
  subscribeToOtherTabs: () => () => {},

  /** Makes the back button close a sheet or dialog, until the returned function is called. */
  holdModal({ isActive, onClose }) {
    // KeyboardAvoidingView ignores a keyboard that is already open when it mounts.
    if (Keyboard.isVisible()) Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (!isActive()) return false;
      Keyboard.dismiss();
      onClose();
      return true;
    });
    return () => subscription.remove();
  },
};
