import { useNavigation, useRouter } from 'expo-router';

/** Returns a function that leaves the current route. A route opened by a link goes to the Board. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  const router = useRouter();
  // `navigation` updates its state at once, so the second tap of a double tap finds no focus.
  return () => {
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace('/');
  };
}
