import { useProviderPrompt } from '../../hooks/account/useProviderPrompt';
import Button from '../ui/Button';
import InlineError from '../ui/InlineError';

export default function ProviderButton({ provider, onCredentials }) {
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
