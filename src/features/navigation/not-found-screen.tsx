import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ScreenScrollView } from '@/components/ui/screen';
import { TintedBackground } from '@/components/ui/tinted-background';
import { usePageTitle } from '@/hooks/use-page-title';

export function NotFoundScreen(): ReactElement {
  const router = useRouter();
  usePageTitle('Nothing here');
  return (
    <>
      <TintedBackground />
      <ScreenScrollView>
        <EmptyState
          icon="help"
          title="Nothing here"
          headingLevel={1}
          message="This link doesn’t lead anywhere in Gatefold."
        >
          <Button label="Go to Now Playing" onPress={() => router.replace('/')} />
        </EmptyState>
      </ScreenScrollView>
    </>
  );
}
