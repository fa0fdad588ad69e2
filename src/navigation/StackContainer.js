import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';
import { Portal, useTheme } from 'react-native-paper';
import { useServices } from '../hooks/useRuntime';
import { t } from '../i18n';
import { renderStackLayout } from './SceneLayout';
import { extendStackRouter } from './stackRouter';

const Stack = createStackNavigator();

// Without flex: 1 a card grows with its content in a browser, and lists do not virtualize.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };
const SHEET_OPTIONS = { presentation: 'transparentModal', animation: 'fade' };
const DOCUMENT_TITLE = {
  formatter: (options) => [options?.title, t('common.appName')].filter(Boolean).join(' · '),
};

/** A navigation container with one stack of `screens`. `children` render above the screens. */
export function StackContainer({ screens, linking, ignoresAddress, children }) {
  const { navigationRef } = useServices();
  const { dark, colors } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: {
        ...DefaultTheme.colors,
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
      },
    }),
    [dark, colors],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      initialState={ignoresAddress ? { routes: [{ name: screens[0].name }] } : undefined}
      documentTitle={DOCUMENT_TITLE}
    >
      <Portal.Host>
        <Stack.Navigator
          UNSTABLE_router={extendStackRouter}
          screenLayout={renderStackLayout}
          screenOptions={SCREEN_OPTIONS}
        >
          {screens.map(({ name, getComponent, isSheet }) => (
            <Stack.Screen
              key={name}
              name={name}
              getComponent={getComponent}
              options={isSheet ? SHEET_OPTIONS : undefined}
            />
          ))}
        </Stack.Navigator>
        {children}
      </Portal.Host>
    </NavigationContainer>
  );
}
