import type { ReactElement } from 'react';

import type { LinerNotes } from '@/lib/api/api-types';

import { createCreditLines, CREDIT_GROUP_TITLES } from './credit-lines';
import { DefinitionList, NotesCard } from './notes-card';

export function CreditList({
  credits,
  hasTrackLabels,
}: Pick<LinerNotes, 'credits'> & { hasTrackLabels: boolean }): ReactElement {
  const lines = createCreditLines(credits, { hasTrackLabels });
  return (
    <DefinitionList
      emphasis="term"
      entries={lines.map(({ name, roles }) => ({ term: name, description: roles }))}
    />
  );
}

export function CreditCards({ credits }: Pick<LinerNotes, 'credits'>): ReactElement[] {
  return Object.entries(CREDIT_GROUP_TITLES).flatMap(([group, title]) => {
    const groupCredits = credits.filter((credit) => credit.group === group);
    if (groupCredits.length === 0) return [];
    return (
      <NotesCard key={group} title={title}>
        <CreditList credits={groupCredits} hasTrackLabels />
      </NotesCard>
    );
  });
}
