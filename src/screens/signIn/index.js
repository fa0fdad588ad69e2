import { SignInScreen } from './SignInScreen';

export const signInFeature = {
  signedOutScreens: [{ name: 'SignIn', path: 'sign-in', component: SignInScreen }],
};
