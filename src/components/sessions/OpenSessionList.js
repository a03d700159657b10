import { useSessionList } from '../../hooks/sessions/useSessionLists';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import Section from '../ui/Section';
import SessionRow from './SessionRow';

export default function OpenSessionList() {
  const query = useSessionList('open');
  useRefetchOnFocus(query);
  if (!query.data?.items.length) return null;
  return (
    <Section title="Go back to">
      {query.data.items.map((summary) => (
        <SessionRow key={summary.id} summary={summary} />
      ))}
    </Section>
  );
}
