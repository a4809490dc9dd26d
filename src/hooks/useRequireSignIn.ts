import { useNavigation } from '@react-navigation/native';
import { selectUser } from '../shared/redux/account/accountSlice';
import { useAppStore } from '../shared/redux/hooks';

/**
 * Returns a function that opens sign-in if nobody is signed in, and resolves to whether somebody
 * is once the user is back. The calling screen stays mounted meanwhile, and so keeps its draft.
 */
export function useRequireSignIn(): () => Promise<boolean> {
  const navigation = useNavigation();
  const store = useAppStore();
  const isSignedIn = (): boolean => selectUser(store.getState()) !== null;

  return async () => {
    if (!isSignedIn()) {
      await new Promise<void>(resolve => {
        const unsubscribe = navigation.addListener('focus', () => {
          unsubscribe();
          resolve();
        });
        navigation.navigate('SignIn');
      });
    }
    return isSignedIn();
  };
}
