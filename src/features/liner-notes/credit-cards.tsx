import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';
import type { LinerNotes } from '@/lib/api/api-types';

import { createCreditLines, CREDIT_GROUP_TITLES } from './credit-lines';
import { DefinitionRow, NotesCard } from './notes-card';

export function CreditCards({ credits }: Pick<LinerNotes, 'credits'>): ReactElement[] {
  return Object.entries(CREDIT_GROUP_TITLES).flatMap(([group, title]) => {
    const groupCredits = credits.filter((credit) => credit.group === group);
    if (groupCredits.length === 0) return [];
    return (
      <NotesCard key={group}>
        <Text variant="overline" tone="accent" role="heading">
          {title}
        </Text>
        {createCreditLines(groupCredits, { hasTrackLabels: true }).map(({ name, roles }) => (
          <DefinitionRow key={name} term={name} description={roles} />
        ))}
      </NotesCard>
    );
  });
}
