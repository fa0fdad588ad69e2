import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { OptionSheet } from '../../../components/OptionSheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { radii, sizes, spacing } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { useProject } from '../../../hooks/useProject';
import { t } from '../../../i18n';
import { formatTime } from '../../../utils/projectTime';
import { listDayOptions } from '../listDayOptions';

/** Picks the bar, the day and the show of useBarView. */
export function BarPickers({ bar, onSelectPost }) {
  const { project, timeZone } = useProject();
  const getTypeName = (post) => t(`common.postTypes.${post.type}`);
  const showOptions = bar.shows.map((show) => ({
    value: show.id,
    label: show.name,
    description: formatTime(show.starts_at, timeZone),
  }));

  return (
    <Row align="stretch" style={styles.row}>
      <Picker
        label={bar.post.type === 'bar' ? t('onSite.bar.bar') : t('onSite.map.post')}
        value={bar.post.id}
        options={bar.posts.map((post) => ({
          value: post.id,
          label: post.name,
          description: getTypeName(post),
        }))}
        onChange={onSelectPost}
        style={styles.wide}
      />
      <Picker
        label={t('onSite.day')}
        value={bar.day}
        options={listDayOptions(project, bar.now)}
        onChange={bar.selectDay}
      />
      <Picker
        label={t('onSite.bar.show')}
        caption={
          bar.show && t('onSite.bar.showAt', { time: formatTime(bar.show.starts_at, timeZone) })
        }
        value={bar.show?.id ?? null}
        options={[{ value: null, label: t('onSite.bar.wholeDay') }, ...showOptions]}
        onChange={bar.selectShow}
        style={[styles.wide, styles.showPicker]}
      />
    </Row>
  );
}

function Picker({ label, caption = label, value, options, onChange, style }) {
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);
  const selected = options.find((option) => option.value === value);
  const textProps = { maxFontSizeMultiplier: 1.3 };
  return (
    <>
      <Touchable
        aria-label={t('common.labelledValue', { label, value: selected.label })}
        onPress={() => setIsOpen(true)}
        style={[
          styles.picker,
          { backgroundColor: colors.surface, borderColor: colors.outline },
          style,
        ]}
      >
        <Column gap="none" style={styles.text}>
          <Text {...textProps} variant="caption" color="onSurfaceVariant" numberOfLines={1}>
            {caption}
          </Text>
          <Text {...textProps} weight="semibold" numberOfLines={2}>
            {selected.shortLabel ?? selected.label}
          </Text>
        </Column>
        <Icon name="menu-down" size={18} />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={label}
          value={value}
          options={options}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: 6,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  picker: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
    paddingLeft: 10,
    paddingRight: 2,
    borderWidth: 1,
    borderRadius: radii.input,
  },
  wide: { flex: 1 },
  // Fits the caption with the show's time.
  showPicker: { minWidth: 106 },
  text: { flexShrink: 1 },
});
