import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import Markdown, { MarkdownIt } from 'react-native-markdown-display';

import { ExternalLink } from '@/components/ui/external-link';
import { SPACE } from '@/constants/layout';
import { getTextStyle } from '@/constants/typography';
import { useColors } from '@/hooks/use-colors';
import { useScale } from '@/hooks/use-scale';
import type { ApiSchemas } from '@/lib/api/api-types';

/** Stories hold only paragraphs and headings, so no other syntax is parsed. */
const storyParser = MarkdownIt('zero').enable(['heading', 'escape', 'entity']);

export function Story({
  text,
  source,
}: {
  text: string;
  source: ApiSchemas['StorySource'] | null;
}): ReactElement {
  const colors = useColors();
  const scale = useScale();
  const heading = { ...getTextStyle('headline', scale), marginTop: SPACE.md * scale };
  const style = {
    body: { ...getTextStyle('story', scale), color: colors.text },
    paragraph: { marginTop: SPACE.xs * scale, marginBottom: SPACE.xs * scale },
    heading1: heading,
    heading2: heading,
    heading3: heading,
    heading4: heading,
    heading5: heading,
    heading6: heading,
  };
  return (
    <YStack>
      <Markdown markdownit={storyParser} style={style}>
        {text}
      </Markdown>
      {source && (
        <XStack justifyContent="space-between" columnGap={SPACE.md * scale}>
          <ExternalLink
            label={`Shortened from “${source.articleTitle}” on Wikipedia`}
            url={source.url}
          />
          <YStack flexShrink={0} justifyContent="center">
            <ExternalLink label={source.license} url={source.licenseUrl} />
          </YStack>
        </XStack>
      )}
    </YStack>
  );
}
