import { useNavigation } from '@react-navigation/native';

/** The socket is in one room at a time, so a Session screen that is already open is reused. */
export function useOpenSession() {
  const navigation = useNavigation();
  return (sessionId) => navigation.navigate('Session', { sessionId }, { pop: true });
}
