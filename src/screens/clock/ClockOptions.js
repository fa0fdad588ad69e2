import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { OptionSheet } from '../../components/OptionSheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { maxFontScales, radii, spacing } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useProject } from '../../hooks/useProject';
import { t } from '../../i18n';
import { PhotoSheet } from './PhotoSheet';

/** The buttons for a break, the post and the photo. */
export function ClockOptions({ clock, actions, postId }) {
  const { posts } = useProject();
  const isLargeText = useIsLargeText();
  const [openSheet, setOpenSheet] = useState(null);
  // The options would change an open entry that is not the work at hand.
  if (clock.isInOtherProject || clock.hasMissedClockOut) return null;

  const closeSheet = () => setOpenSheet(null);
  const options = [
    clock.openEntry && {
      icon: 'coffee-outline',
      label: t('clock.takeBreak'),
      onPress: actions.startBreak,
    },
    posts.length > 0 && {
      icon: 'map-marker-outline',
      label: t(postId ? 'clock.changePost' : 'clock.choosePost'),
      onPress: () => setOpenSheet('post'),
    },
    {
      icon: actions.photoUri ? 'check-circle' : 'camera-outline',
      label: t(actions.photoUri ? 'clock.photo.added' : 'clock.photo.add'),
      onPress: () => setOpenSheet('photo'),
    },
  ].filter(Boolean);

  return (
    <Row align="stretch" style={isLargeText && styles.column}>
      {options.map((option) => (
        <OptionButton
          key={option.icon}
          {...option}
          isStacked={!isLargeText && options.length > 2}
          grow={!isLargeText}
        />
      ))}
      {openSheet === 'post' && (
        <OptionSheet
          title={t('clock.postTitle')}
          value={postId ?? null}
          options={posts.map(({ id, name, type }) => ({
            value: id,
            label: name,
            description: t(`common.postTypes.${type}`),
          }))}
          onChange={actions.changePost}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'photo' && (
        <PhotoSheet
          photoUri={actions.photoUri}
          onChange={actions.changePhoto}
          onClose={closeSheet}
        />
      )}
    </Row>
  );
}

function OptionButton({ icon, label, onPress, isStacked, grow }) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[
        styles.option,
        grow && styles.grow,
        !isStacked && styles.inline,
        { backgroundColor: colors.surface, borderColor: colors.outline },
      ]}
    >
      <Icon name={icon} size={20} color="primaryText" />
      <Text
        variant={isStacked ? 'caption' : 'denseTitle'}
        weight="semibold"
        color="primaryText"
        align="center"
        maxFontSizeMultiplier={maxFontScales.control}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: 56,
    padding: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.button,
  },
  column: { flexDirection: 'column' },
  grow: { flex: 1 },
  inline: { flexDirection: 'row', gap: spacing.sm },
});
