import { Stack, type NativeStackNavigationOptions } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { radius, useTheme, useToast, type Palette } from '../../ui';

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

/** A toast follows the user back from a finished task, but not into a newly opened route. */
function useToastDismissalOnPush(): void {
  const { hideToast } = useToast();
  // The root navigator has one route, whose nested state is the stack's.
  const routeCount = useNavigationState(({ routes }) => routes[0]?.state?.routes.length ?? 1);
  const previousCountRef = useRef(routeCount);
  useEffect(() => {
    if (routeCount > previousCountRef.current) hideToast();
    previousCountRef.current = routeCount;
  }, [hideToast, routeCount]);
}

export function RouteStack() {
  const { colors } = useTheme();
  useToastDismissalOnPush();
  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        ...getRouteOptions(route.name, colors),
      })}
    />
  );
}
