import { useRouter } from 'expo-router';

/** Returns a function that leaves the current route. A route opened by a link goes to the Board. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
