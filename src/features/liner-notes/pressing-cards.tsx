import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';
import type { ApiSchemas } from '@/lib/api/api-types';

import { DefinitionRow, NotesCard } from './notes-card';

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
        {details.map(({ role, name }, index) => (
          <DefinitionRow key={index} term={role} description={String(name)} />
        ))}
      </NotesCard>
      {pressing.matrixRunouts.length > 0 && (
        <NotesCard>
          <Text variant="overline" tone="accent" role="heading">
            Matrix and runout
          </Text>
          {pressing.matrixRunouts.map(({ description, value }, index) => (
            <DefinitionRow key={index} term={description ?? 'Runout'} description={value} />
          ))}
        </NotesCard>
      )}
      {pressing.notes !== null && (
        <NotesCard>
          <Text variant="overline" tone="accent" role="heading">
            Release notes
          </Text>
          <Text>{pressing.notes}</Text>
        </NotesCard>
      )}
    </>
  );
}
