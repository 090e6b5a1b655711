import { Banner } from '../../../components';
import { SignOutButton } from '../../auth/components/SignOutButton';

export function JoinError({ error, errorMessage }) {
  return error ? (
    <>
      <Banner tone="danger" message={errorMessage} />
      {error.code === 'invite_wrong_address' ? <SignOutButton /> : null}
    </>
  ) : null;
}
