import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { appShell } from './appShell';
import { DateTimeInput } from './DateTimeInput';
import { fetchResponse } from './fetchResponse';
import { files } from './files';
import { haptics } from './haptics';
import { keepAwake } from './keepAwake';
import { network } from './network';
import { notifications } from './notifications';
import { photos } from './photos';
import { printer } from './printer';
import { scanner } from './scanner';
import { secureStorage, tokenStorage } from './secureStorage';

export function createPhoneServices({ apiUrl }) {
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the phone app is built');
  return {
    apiUrl,
    fetch: fetchResponse,
    openSocket: (url) => new WebSocket(url),
    createId: randomUUID,
    storage: AsyncStorage,
    secureStorage,
    tokenStorage,
    network,
    haptics,
    clipboard: { copyText: setStringAsync },
    files,
    printer,
    photos,
    scanner,
    notifications,
    keepAwake,
    appShell,
    DateTimeInput,
  };
}
