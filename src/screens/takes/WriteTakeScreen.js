import { useEffect } from 'react';
import { isAccessError } from '../../../rules/errors.js';
import { takeSchema } from '../../../rules/schemas/takes.js';
import DiscardGuard from '../../components/dialogs/DiscardGuard';
import FilmRow from '../../components/films/FilmRow';
import Screen from '../../components/layout/Screen';
import LoadError from '../../components/states/LoadError';
import TakeFields from '../../components/takes/TakeFields';
import Button from '../../components/ui/Button';
import InlineError from '../../components/ui/InlineError';
import { useFilm } from '../../hooks/films/useFilm';
import { usePostTake } from '../../hooks/takes/useTakes';
import { useCurrentError } from '../../hooks/useCurrentError';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { showToast } from '../../services/toasts';

export default function WriteTakeScreen({ navigation, route }) {
  const { filmId } = route.params;
  const { data: film, error } = useFilm(filmId);
  const post = usePostTake(filmId);
  const postError = useCurrentError(post.error);
  const form = useSchemaForm({
    schema: takeSchema,
    defaultValues: { verdict: film?.myVerdict ?? null, text: '', spoiler: false },
    onSubmit: post.mutateAsync,
  });

  // Leaves only after the render that turns DiscardGuard off.
  useEffect(() => {
    if (!post.isSuccess) return;
    showToast('Take posted');
    navigation.popTo('Film', { filmId });
  }, [post.isSuccess, navigation, filmId]);

  if (isAccessError(error)) {
    return (
      <Screen title="Write take">
        <LoadError subject="this film" error={error} />
      </Screen>
    );
  }

  const footer = (
    <>
      <InlineError message={postError?.message} />
      <Button label="Post take" isLoading={form.isSubmitting} onPress={form.submit} />
    </>
  );

  return (
    <Screen title="Write take" footer={footer} scrolls>
      {film && <FilmRow film={film} onPress={null} />}
      <TakeFields control={form.control} />
      <DiscardGuard hasChanges={form.isDirty && !post.isSuccess} />
    </Screen>
  );
}
