import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';
import type { ApiSchemas } from '@/lib/api/api-types';

import { DefinitionList, NotesCard } from './notes-card';

export function PressingCards({
  pressing,
}: {
  pressing: ApiSchemas['PressingDetails'];
}): ReactElement {
  const details = [
    { role: 'Label', name: pressing.label },
    { role: 'Catalogue number', name: pressing.catalogNo },
    { role: 'Country', name: pressing.country },
    { role: 'Year', name: pressing.year },
    { role: 'Format', name: pressing.format },
    { role: 'Barcode', name: pressing.barcode },
    ...pressing.companies,
  ].filter(({ name }) => name !== null);
  return (
    <>
      <NotesCard>
        <DefinitionList
          emphasis="description"
          entries={details.map(({ role, name }) => ({ term: role, description: String(name) }))}
        />
      </NotesCard>
      {pressing.matrixRunouts.length > 0 && (
        <NotesCard title="Matrix and runout">
          <DefinitionList
            emphasis="description"
            entries={pressing.matrixRunouts.map(({ description, value }) => ({
              term: description ?? 'Runout',
              description: value,
            }))}
          />
        </NotesCard>
      )}
      {pressing.notes !== null && (
        <NotesCard title="Release notes">
          <Text>{pressing.notes}</Text>
        </NotesCard>
      )}
    </>
  );
}
