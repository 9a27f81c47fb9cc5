import { YStack } from '@tamagui/stacks';
import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ScreenScrollView } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { SPACE } from '@/constants/layout';
import type { ApiSchemas } from '@/lib/api/api-types';
import { ApiError, isOfflineError, requestWithTimeout } from '@/lib/api/request-data';
import { useRuntime } from '@/runtime/runtime-context';

import { ActionFooter } from './action-footer';
import { ENROLLMENT_TIMEOUT_MS } from './enrollment-queries';
import { UPLOAD_STATUS_TEXTS } from './learning-text';
import {
  EMPTY_FIELDS,
  getSideLabel,
  MAX_SIDE_COUNT,
  MAX_TEXT_LENGTH,
  parseTypedAlbum,
  type TypedAlbumFields,
} from './typed-album';

const TRACKS_FIELD_HEIGHT = 136;
/** The keyboard stays open while its return key moves to the next field. */
const NEXT_KEY_PROPS = { enterKeyHint: 'next', submitBehavior: 'submit' } as const;
const NAME_PROPS = {
  ...NEXT_KEY_PROPS,
  maxLength: MAX_TEXT_LENGTH,
  autoCapitalize: 'words',
  autoCorrect: false,
} as const;

function describeFailure(error: Error): string {
  if (isOfflineError(error))
    return 'You’re offline. What you typed is kept, so try again when you’re connected.';
  if (error instanceof ApiError && error.status === 409) return UPLOAD_STATUS_TEXTS.storageFull;
  return 'The album wasn’t saved. What you typed is kept, so try again in a moment.';
}

export function TypedAlbumForm(): ReactElement {
  const router = useRouter();
  const { services, enrollment } = useRuntime();
  const fields = useStore(enrollment.preferencesStore, (state) => state.typedAlbumFields);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const artistRef = useRef<TextInput>(null);
  const yearRef = useRef<TextInput>(null);
  const firstSideRef = useRef<TextInput>(null);
  const { album, errors } = parseTypedAlbum(fields);
  const shownErrors = hasSubmitted ? errors : null;

  const updateFields = (changes: Partial<TypedAlbumFields>): void =>
    enrollment.preferencesStore.setState({ typedAlbumFields: { ...fields, ...changes } });

  const creation = useMutation({
    mutationFn: (body: ApiSchemas['TypedAlbum']) =>
      requestWithTimeout(ENROLLMENT_TIMEOUT_MS, (signal) =>
        services.api.POST('/enrollments/albums', { body, signal }),
      ),
    onSuccess({ pressingId }) {
      router.setParams({ albumId: pressingId });
      updateFields(EMPTY_FIELDS);
      setHasSubmitted(false);
    },
  });

  function submit(): void {
    setHasSubmitted(true);
    if (album) creation.mutate(album);
  }

  const summary =
    hasSubmitted && !album
      ? 'Check the marked fields.'
      : creation.error && describeFailure(creation.error);
  return (
    <>
      <ScreenScrollView bottomInset={SPACE.md}>
        <Text tone="secondaryText">
          Copy the details from the sleeve. Only you and your linked devices see this album.
        </Text>
        <Card gap="$ms">
          <TextField
            {...NAME_PROPS}
            label="Album title"
            value={fields.title}
            errorMessage={shownErrors?.title}
            onChangeText={(title) => updateFields({ title })}
            onSubmitEditing={() => artistRef.current?.focus()}
          />
          <TextField
            {...NAME_PROPS}
            ref={artistRef}
            label="Artist"
            value={fields.artist}
            errorMessage={shownErrors?.artist}
            onChangeText={(artist) => updateFields({ artist })}
            onSubmitEditing={() => yearRef.current?.focus()}
          />
          <TextField
            {...NEXT_KEY_PROPS}
            ref={yearRef}
            label="Year (optional)"
            inputMode="numeric"
            maxLength={4}
            value={fields.year}
            errorMessage={shownErrors?.year}
            onChangeText={(year) => updateFields({ year })}
            onSubmitEditing={() => firstSideRef.current?.focus()}
          />
        </Card>
        <Card gap="$ms">
          <YStack gap="$xxs">
            <Text variant="headline" headingLevel={2}>
              Tracks
            </Text>
            <Text variant="caption" tone="secondaryText">
              One on each line. Add its length if the sleeve has it, like “First Song 3:45”.
            </Text>
          </YStack>
          {fields.sides.map((text, sideIndex) => (
            <TextField
              key={getSideLabel(sideIndex)}
              ref={sideIndex === 0 ? firstSideRef : undefined}
              label={`Side ${getSideLabel(sideIndex)}`}
              multiline
              autoCapitalize="words"
              autoCorrect={false}
              value={text}
              errorMessage={shownErrors?.sides[sideIndex]}
              onChangeText={(newText) =>
                updateFields({
                  sides: fields.sides.map((other, index) =>
                    index === sideIndex ? newText : other,
                  ),
                })
              }
              style={styles.tracksField}
            />
          ))}
          {fields.sides.length < MAX_SIDE_COUNT && (
            <Button
              label={`Add side ${getSideLabel(fields.sides.length)}`}
              icon="add"
              variant="plain"
              onPress={() => updateFields({ sides: [...fields.sides, ''] })}
            />
          )}
        </Card>
      </ScreenScrollView>
      <ActionFooter>
        {summary && (
          <Text variant="caption" tone="danger" role="alert" isCentered>
            {summary}
          </Text>
        )}
        <Button label="Continue" isLoading={creation.isPending} onPress={submit} />
      </ActionFooter>
    </>
  );
}

const styles = StyleSheet.create({
  tracksField: { minHeight: TRACKS_FIELD_HEIGHT, textAlignVertical: 'top' },
});
