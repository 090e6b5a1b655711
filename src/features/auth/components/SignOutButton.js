import { useSelector } from 'react-redux';
import { Button } from '../../../components';
import { selectSessionStatus } from '../../../store';
import { useSignOut } from '../hooks/useSignOut';

export function SignOutButton() {
  const { signOut, isSigningOut } = useSignOut();
  const isSignedOut = useSelector(selectSessionStatus) === 'signedOut';
  return isSignedOut ? null : (
    <Button label="Sign out" variant="text" isLoading={isSigningOut} onPress={signOut} />
  );
}
