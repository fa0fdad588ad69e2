import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useMutation } from '../../hooks/useMutation';
import { usePreference } from '../../hooks/usePreference';
import { useUser } from '../../hooks/useUser';
import { t } from '../../i18n';
import { StepList } from './StepList';
import { usePracticeTourQuery } from './usePracticeTour';

/** Offers the tour once. The device remembers the answer, so it stops asking the server. */
export function TourOffer() {
  const navigation = useNavigation();
  const [firstName] = useUser().display_name.split(' ');
  const [hasAnswered, setHasAnswered] = usePreference('hasAnsweredTourOffer', false);
  const tour = usePracticeTourQuery({ isEnabled: !hasAnswered }).data;
  // An answer that is lost only repeats the offer on another device.
  const { mutate: sendAnswer } = useMutation((api) => api.post('/practice/decline'), {
    showsErrorSnackbar: false,
  });

  useEffect(() => {
    if (tour?.has_answered_offer) setHasAnswered(true);
  }, [tour, setHasAnswered]);

  if (!tour || tour.has_answered_offer) return null;

  function closeOffer() {
    setHasAnswered(true);
    sendAnswer();
  }

  function acceptOffer() {
    closeOffer();
    navigation.navigate('PracticeTour');
  }

  const footer = (
    <>
      <Button mode="outlined" label={t('practice.offer.decline')} onPress={closeOffer} grow />
      <Button label={t('practice.offer.accept')} onPress={acceptOffer} grow />
    </>
  );
  return (
    <Sheet
      title={t('practice.offer.title', { name: firstName })}
      footer={footer}
      onClose={closeOffer}
    >
      <Text variant="input">{t('practice.intro')}</Text>
      <StepList steps={tour.steps} clockMethod={tour.clock_method} />
    </Sheet>
  );
}
