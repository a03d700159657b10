import { useServices } from '../../context/ServicesContext';
import { usePendingEmail, useSignIn } from '../../hooks/account/useSignIn';
import { useConfig } from '../../hooks/useConfig';
import CodeForm from './CodeForm';
import DeletionNotice from './DeletionNotice';
import EmailForm from './EmailForm';
import ProviderButton from './ProviderButton';

export default function SignInOptions() {
  const { SignInFooter } = useServices();
  const { data: config } = useConfig();
  const [email, setEmail] = usePendingEmail();
  const signIn = useSignIn();

  function resetSignIn() {
    signIn.reset();
    setEmail(null);
  }

  if (signIn.error?.code === 'deletion_pending') {
    return <DeletionNotice purgeAt={signIn.error.details.purgeAt} onDismiss={resetSignIn} />;
  }
  return (
    <>
      {email === null && (
        <>
          <EmailForm onCodeSent={setEmail} />
          {config?.providers.map((provider) => (
            <ProviderButton
              key={provider.id}
              provider={provider}
              onCredentials={signIn.mutateAsync}
            />
          ))}
        </>
      )}
      {Boolean(email) && (
        <CodeForm email={email} onCredentials={signIn.mutateAsync} onChangeEmail={resetSignIn} />
      )}
      {SignInFooter && <SignInFooter email={email} />}
    </>
  );
}
