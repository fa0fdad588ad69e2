import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { OptionSheet } from '../../components/OptionSheet';
import { usePermission } from '../../hooks/useUser';
import { t } from '../../i18n';

/** Opens the shortage fix of one of `shortPosts`, `[{id, name}]`, and asks which when there are several. */
export function FindPeopleButton({ shortPosts, style }) {
  const navigation = useNavigation();
  const canStaff = usePermission('schedule.staff');
  const [isChoosing, setIsChoosing] = useState(false);
  if (!canStaff || shortPosts.length === 0) return null;

  const openShortage = (postId) => navigation.navigate('Shortage', { postId });
  return (
    <>
      <Button
        size="compact"
        icon="account-search"
        label={t('openShifts.shortage.action')}
        onPress={() =>
          shortPosts.length > 1 ? setIsChoosing(true) : openShortage(shortPosts[0].id)
        }
        style={style}
      />
      {isChoosing && (
        <OptionSheet
          title={t('openShifts.shortage.choosePost')}
          options={shortPosts.map(({ id, name }) => ({ value: id, label: name }))}
          onChange={openShortage}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
