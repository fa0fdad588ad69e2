import { printAsync } from 'expo-print';

export const printer = {
  printHtml: (html) => printAsync({ html }),
};
