import { useProviderPrompt } from '../../hooks/account/useProviderPrompt';
import { useConfig } from '../../hooks/useConfig';
import Button from '../ui/Button';
import InlineError from '../ui/InlineError';

function ProviderButton({ provider, onCredentials }) {
  const prompt = useProviderPrompt(provider, onCredentials);
  return (
    <>
      <Button
        label={`Continue with ${provider.name}`}
        variant="secondary"
        isLoading={prompt.isPending}
        onPress={() => prompt.mutate()}
      />
      <InlineError message={prompt.error?.message} />
    </>
  );
}

/** A button for each sign-in provider that the server has switched on. */
export default function ProviderButtons({ onCredentials }) {
  const { data: config } = useConfig();
  return config?.providers.map((provider) => (
    <ProviderButton key={provider.id} provider={provider} onCredentials={onCredentials} />
  ));
}
