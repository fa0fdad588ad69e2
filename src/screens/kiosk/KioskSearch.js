import { useEffect, useMemo, useRef, useState } from 'react';
import { Pressable, StyleSheet, TextInput } from 'react-native';
import { Anchor } from '../../components/Anchor';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { ScrollContent } from '../../components/Screen';
import { Text } from '../../components/Text';
import { limits } from '../../constants/limits';
import { fontFamilies, radii, spacing } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { useNow } from '../../hooks/useNow';
import { useProject } from '../../hooks/useProject';
import { t } from '../../i18n';
import { formatTime, formatZoneName } from '../../utils/projectTime';
import { searchRoster } from '../../utils/rosterSearch';
import { SyncFailureNotice } from '../clock/SyncFailureNotice';
import { useIsSyncFailing } from '../clock/useIsSyncFailing';
import { PersonCard } from './PersonCard';

const MAX_RESULT_COUNT = 12;
const ABANDONED_AFTER_MS = 30_000;

/** While `isActive`, the field holds the focus, which a keyboard-type scanner needs. */
export function KioskSearch({ directory, clock, camera, isActive }) {
  const inputRef = useRef(null);
  const [text, setText] = useState('');
  const matches = useMemo(
    () => searchRoster(directory, text, MAX_RESULT_COUNT + 1),
    [directory, text],
  );
  // With the camera open, the on-screen keyboard appears only when someone asks for it.
  const holdsFocus = isActive && !camera.isOpen;

  useEffect(() => {
    if (holdsFocus) inputRef.current.focus();
    else inputRef.current.blur();
  }, [holdsFocus]);

  useEffect(() => {
    const timer = setInterval(() => {
      setText('');
      if (holdsFocus) inputRef.current.focus();
    }, ABANDONED_AFTER_MS);
    return () => clearInterval(timer);
  }, [text, holdsFocus]);

  function clearText() {
    setText('');
    inputRef.current.focus();
  }

  // The event's text is complete also when a scanner types faster than the screen renders.
  function submitText({ nativeEvent }) {
    const code = nativeEvent.text.trim();
    const isName =
      !directory.personByBadgeCode.has(code) && searchRoster(directory, code, 1).length > 0;
    if (code && !isName) clock.scanBadge(code);
  }

  return (
    <>
      <Column style={styles.form}>
        <Text
          role="heading"
          aria-level={2}
          variant="figure"
          maxFontSizeMultiplier={1.2}
          style={styles.title}
        >
          {t('kiosk.searchLabel')}
        </Text>
        <Anchor name="kioskSearch">
          <SearchInput
            ref={inputRef}
            autoFocus={holdsFocus}
            value={text}
            onChangeText={setText}
            onSubmitEditing={submitText}
            onClear={clearText}
          />
        </Anchor>
      </Column>
      <ScrollContent gap="sm">
        {text.trim() ? (
          <SearchResults matches={matches} clock={clock} />
        ) : (
          <Pressable accessible={false} tabIndex={-1} onPress={clearText} style={styles.idleArea}>
            <IdlePrompt camera={camera} />
          </Pressable>
        )}
      </ScrollContent>
    </>
  );
}

function SearchInput({ onClear, ...inputProps }) {
  const colors = useColors();
  return (
    <Row style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.primary }]}>
      <Icon name="magnify" size={32} />
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label={t('kiosk.searchLabel')}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        submitBehavior="submit"
        // react-native-web does not know submitBehavior.
        blurOnSubmit={false}
        maxLength={limits.nameLength}
        maxFontSizeMultiplier={1.3}
        style={[styles.input, { color: colors.onSurface }]}
      />
      {inputProps.value ? (
        <IconButton
          icon="close-circle"
          label={t('common.clear')}
          color="onSurfaceVariant"
          onPress={onClear}
        />
      ) : null}
    </Row>
  );
}

function SearchResults({ matches, clock }) {
  if (matches.length === 0) {
    return (
      <EmptyState
        icon="account-search-outline"
        tone="neutral"
        title={t('kiosk.noMatchTitle')}
        message={t('kiosk.noMatchMessage')}
      />
    );
  }
  return (
    <>
      {matches.slice(0, MAX_RESULT_COUNT).map((person) => (
        <PersonCard
          key={person.user_id}
          person={person}
          state={clock.getPersonState(person)}
          onClock={(action) => clock.clockPerson(person, action)}
        />
      ))}
      {matches.length > MAX_RESULT_COUNT && (
        <Text color="onSurfaceVariant" align="center">
          {t('kiosk.moreMatches')}
        </Text>
      )}
    </>
  );
}

function IdlePrompt({ camera }) {
  const { timeZone } = useProject();
  const now = useNow();
  const isSyncFailing = useIsSyncFailing();
  return (
    <Column gap="lg" align="center" justify="center" style={styles.prompt}>
      {isSyncFailing && <SyncFailureNotice style={styles.notice} />}
      <Column gap="none" align="center">
        <Text variant="display" tabular>
          {formatTime(now, timeZone)}
        </Text>
        <Text color="onSurfaceVariant">{formatZoneName(timeZone)}</Text>
      </Column>
      <Text variant="input" color="onSurfaceVariant" align="center" style={styles.hint}>
        {t(camera.isOpen ? 'kiosk.camera.prompt' : 'kiosk.prompt')}
      </Text>
      {camera.isSupported && !camera.isOpen && (
        <Button
          mode="tonal"
          icon="qrcode-scan"
          label={t('kiosk.camera.open')}
          onPress={camera.openCamera}
          style={styles.scanButton}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  form: { paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
  title: { fontSize: 26 },
  field: {
    minHeight: 68,
    paddingLeft: spacing.row,
    paddingRight: spacing.xs,
    borderWidth: 2,
    borderRadius: radii.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    fontSize: 26,
    fontFamily: fontFamilies.semibold,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  idleArea: { flexGrow: 1 },
  prompt: { flexGrow: 1, paddingBottom: spacing.xxl },
  notice: { alignSelf: 'stretch' },
  hint: { maxWidth: 280 },
  scanButton: { minHeight: 72, width: '100%', maxWidth: 360 },
});
