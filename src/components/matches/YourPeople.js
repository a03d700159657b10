import { useState } from 'react';
import { formatCount } from '../../utils/format';
import Button from '../ui/Button';
import Section from '../ui/Section';
import PersonScoreRow from './PersonScoreRow';

const COLLAPSED_ROW_COUNT = 4;

function describeCompanion({ isPartner, sessionCount }) {
  const sessions = formatCount(sessionCount, 'session');
  if (!isPartner) return `${sessions} together`;
  return sessionCount > 0 ? `Partner · ${sessions}` : 'Your partner';
}

/** The items of useCompanions(). `newMatchIds` are the ids of the users to mark as new. */
export default function YourPeople({ companions, newMatchIds }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const shownCompanions = isExpanded ? companions : companions.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Section title="Your people">
      {shownCompanions.map((companion) => (
        <PersonScoreRow
          key={companion.user.id}
          {...companion}
          detail={describeCompanion(companion)}
          isNew={newMatchIds.includes(companion.user.id)}
        />
      ))}
      {companions.length > COLLAPSED_ROW_COUNT && (
        <Button
          label={isExpanded ? 'Show fewer' : `Show all ${companions.length}`}
          variant="text"
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Section>
  );
}
