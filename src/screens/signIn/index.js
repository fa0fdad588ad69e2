const setPassword = {
  name: 'SetPassword',
  path: 'set-password',
  getComponent: () => require('./SetPasswordScreen').SetPasswordScreen,
};

export const signInFeature = {
  signedOutScreens: [
    { name: 'SignIn', path: 'sign-in', getComponent: () => require('./SignInScreen').SignInScreen },
    {
      name: 'ForgotPassword',
      path: 'forgot-password',
      getComponent: () => require('./ForgotPasswordScreen').ForgotPasswordScreen,
    },
    setPassword,
  ],
  // A mailed link may open in a browser where someone is signed in.
  screens: [{ ...setPassword, worksWithoutProject: true }],
};
