import { Stack, type NativeStackNavigationOptions } from 'expo-router';
import { radius, useTheme, type Palette } from '../../ui';

const SLIDE_UP_ROUTES = new Set(['habits/new', 'habits/[habitId]/edit', 'call']);

/** Every route under `sheets/` is a native bottom sheet. */
function getRouteOptions(routeName: string, colors: Palette): NativeStackNavigationOptions {
  if (routeName.startsWith('sheets/')) {
    return {
      presentation: 'formSheet',
      sheetAllowedDetents: 'fitToContents',
      sheetCornerRadius: radius.sheet,
      contentStyle: { backgroundColor: colors.surface },
    };
  }
  return SLIDE_UP_ROUTES.has(routeName) ? { animation: 'slide_from_bottom' } : {};
}

export function RouteStack() {
  const { colors } = useTheme();
  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        ...getRouteOptions(route.name, colors),
      })}
    />
  );
}
