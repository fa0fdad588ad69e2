import { ForgotPasswordScreen } from './ForgotPasswordScreen';
import { SetPasswordScreen } from './SetPasswordScreen';
import { SignInScreen } from './SignInScreen';

const setPassword = { name: 'SetPassword', path: 'set-password', component: SetPasswordScreen };

export const signInFeature = {
  signedOutScreens: [
    { name: 'SignIn', path: 'sign-in', component: SignInScreen },
    { name: 'ForgotPassword', path: 'forgot-password', component: ForgotPasswordScreen },
    setPassword,
  ],
  // A mailed link may open in a browser where someone is signed in.
  screens: [{ ...setPassword, worksWithoutProject: true }],
};
